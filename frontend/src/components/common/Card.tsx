import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

const Card = ({ style, ...viewProps }: ViewProps) => {
  const { colors, cardShadow } = useTheme();

  return (
    <View
      {...viewProps}
      style={[styles.card, cardShadow, { backgroundColor: colors.surface }, style]}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
});

export default Card;
