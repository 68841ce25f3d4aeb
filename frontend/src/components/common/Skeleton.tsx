import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface Props {
  /** Height of each placeholder block, following the final layout. */
  heights: number[];
}

const DELAY_MS = 300;

/** Invisible at first, so that a quick load does not flash. */
const Skeleton = ({ heights }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height }, isVisible && { backgroundColor: colors.surfaceTint }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radius.card },
});

export default Skeleton;
