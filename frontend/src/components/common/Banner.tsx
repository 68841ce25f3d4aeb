import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { TONE_TOKENS, type Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import TextLink from './TextLink';

interface Props {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Reads the banner aloud on iOS, which has no live regions. Defaults to true for `danger`. */
  isAnnounced?: boolean;
}

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

const Banner = ({ tone, message, title, icon, action, isAnnounced = tone === 'danger' }: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  useEffect(() => {
    if (!isAnnounced || Platform.OS !== 'ios') return;
    const text = title === undefined ? message : `${title}. ${message}`;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [isAnnounced, title, message]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      // Flattening would move the text out of the live region on Android.
      collapsable={false}
      style={[styles.banner, action && styles.withAction, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} size={20} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="captionStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {action && <TextLink label={action.label} onPress={action.onPress} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
  },
  withAction: { paddingBottom: spacing.xs },
  text: { flex: 1 },
});

export default Banner;
