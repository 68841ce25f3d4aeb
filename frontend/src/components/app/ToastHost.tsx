import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const VISIBILITY_MS = 4000;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const ToastHost = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const config: ToastConfig = {
    success: ({ text1, isVisible }) => (
      <View
        aria-hidden={!isVisible}
        style={[styles.toast, { backgroundColor: colors.textPrimary }]}
      >
        <Icon name="check" color="surface" size={20} />
        <AppText variant="bodyStrong" color="surface" style={styles.text}>
          {text1}
        </AppText>
      </View>
    ),
  };

  return (
    <Toast
      config={config}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '70%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});

export default ToastHost;
