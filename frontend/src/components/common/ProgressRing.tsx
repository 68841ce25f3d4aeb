import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useTheme } from '../../styles/theme';

interface Props extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  size: number;
}

/** Decorative: the text beside it states the progress. */
const ProgressRing = ({ progress, size, children }: Props) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <CircularProgress
        size={size}
        width={Math.max(3, size / 10)}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.progress}
        backgroundColor={colors.surfaceTint}
      >
        {() => <>{children}</>}
      </CircularProgress>
    </View>
  );
};

export default ProgressRing;
