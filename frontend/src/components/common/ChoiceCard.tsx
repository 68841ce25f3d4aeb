import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import SelectionMark from './SelectionMark';
import Touchable from './Touchable';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  /** Drops the outline and fill, for a checklist inside a card. */
  isPlain?: boolean;
}

const ChoiceCard = ({ role, label, description, isSelected, onPress, isPlain = false }: Props) => {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const cardColors = isSelected
    ? { backgroundColor: colors.surfaceTint, borderColor: colors.link }
    : { backgroundColor: colors.surface, borderColor: colors.surfaceTint };

  const handlePress = () => {
    haptics.playSelection();
    onPress();
  };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.row, !isPlain && [styles.card, cardColors]]}
    >
      <SelectionMark role={role} isSelected={isSelected} />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  card: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});

export default ChoiceCard;
