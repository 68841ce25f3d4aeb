import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** A small action aligned with the text around it. */
const TextLink = ({ label, onPress, icon }: Props) => (
  <Touchable onPress={onPress} style={styles.link}>
    {icon && <Icon name={icon} size={18} />}
    <AppText variant="captionStrong" color="link" style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

export default TextLink;
