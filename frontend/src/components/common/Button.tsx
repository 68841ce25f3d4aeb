import { Button as KittenButton, Spinner } from '@ui-kitten/components';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type Variant = 'primary' | 'secondary' | 'tertiary' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: Variant;
  icon?: IconName;
  /** Keeps the label, adds a spinner and ignores taps. */
  isBusy?: boolean;
}

const LABEL_COLORS: Record<Variant, ColorToken> = {
  primary: 'onAccent',
  secondary: 'link',
  tertiary: 'link',
  danger: 'danger',
};

const Button = ({ label, onPress, variant = 'primary', icon, isBusy = false }: Props) => {
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const isOutlined = variant === 'secondary' || variant === 'danger';

  return (
    <KittenButton
      accessibilityRole="button"
      aria-label={label}
      aria-busy={isBusy}
      appearance={variant === 'primary' ? 'filled' : 'ghost'}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        isOutlined && { borderWidth: 1.5, borderColor: colors[labelColor] },
      ]}
    >
      {() => (
        <View style={styles.content}>
          {isBusy && <Spinner size="small" style={{ borderColor: colors[labelColor] }} />}
          {icon && !isBusy && <Icon name={icon} color={labelColor} size={20} />}
          <AppText variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
            {label}
          </AppText>
        </View>
      )}
    </KittenButton>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { minHeight: 56 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  label: { flexShrink: 1 },
});

export default Button;
