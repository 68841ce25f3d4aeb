import { StyleSheet } from 'react-native';

import { type Tone, TONE_TOKENS } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import Touchable from '../common/Touchable';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Hidden from screen readers, which reach the same actions through the row's menu. */
const SwipeAction = ({ label, icon, tone, onPress }: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <AppText variant="tabLabel" color={foreground} maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  action: {
    width: 84,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
  },
});

export default SwipeAction;
