import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

interface Props {
  onSelect: (question: string) => void;
}

const EXAMPLE_NAMES = ['overpayment', 'deposit', 'activityBonus'] as const;

const ExampleQuestions = ({ onSelect }: Props) => {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();

  return (
    <View style={styles.list}>
      {EXAMPLE_NAMES.map(name => (
        <Touchable
          key={name}
          onPress={() => onSelect(t(`examples.${name}`))}
          style={[styles.example, { backgroundColor: colors.surfaceTint }]}
        >
          <AppText variant="captionStrong" color="link" isCentered>
            {t(`examples.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  example: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});

export default ExampleQuestions;
