import { StyleSheet } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
}

const IconButton = ({ icon, label, onPress, color = 'textPrimary', fill }: Props) => {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});

export default IconButton;
