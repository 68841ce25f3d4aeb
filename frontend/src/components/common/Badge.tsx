import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS, type Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
}

const Badge = ({ label, icon, tone }: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={14} />
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});

export default Badge;
