import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import Icon from './Icon';

interface Props {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

const SelectionMark = ({ role, isSelected }: Props) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.mark,
        role === 'radio' && styles.round,
        isSelected
          ? { borderColor: colors.link, backgroundColor: colors.link }
          : { borderColor: colors.controlBorder },
      ]}
    >
      {isSelected && <Icon name="check" color="surface" size={16} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 7,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.full },
});

export default SelectionMark;
