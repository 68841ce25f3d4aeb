import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS, type Tone } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import Icon, { type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
}

const IconDisc = ({ name, tone = 'info' }: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={foreground} size={20} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconDisc;
