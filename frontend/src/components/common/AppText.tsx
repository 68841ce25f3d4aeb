import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { typography, type TextVariant } from '../../styles/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Aligns digits, for amounts. */
  isTabular?: boolean;
}

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props) => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
