import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  text: string;
  iconColor?: ColorToken;
  isCaption?: boolean;
}

/** A sentence preceded by an icon: a ticked condition, a note. */
const IconLine = ({ icon, text, iconColor, isCaption = false }: Props) => (
  <View style={styles.line}>
    <View style={styles.icon}>
      <Icon name={icon} color={iconColor} size={isCaption ? 16 : 20} />
    </View>
    <AppText
      variant={isCaption ? 'caption' : 'body'}
      color={isCaption ? 'textSecondary' : 'textPrimary'}
      style={styles.text}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});

export default IconLine;
