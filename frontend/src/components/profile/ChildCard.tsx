import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChildDraft } from '../../domain/profile/answerDraft';
import { CUSTODY_LABELS } from '../../domain/profile/questions';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChoiceCard from '../common/ChoiceCard';
import Field from '../common/Field';
import IconButton from '../common/IconButton';
import DatePartInput from './DatePartInput';

interface Props {
  number: number;
  child: ChildDraft;
  error?: string;
  onChange: (child: ChildDraft) => void;
  onRemove: () => void;
}

const ChildCard = ({ number, child, error, onChange, onRemove }: Props) => {
  const { t } = useTranslation('profile');
  const title = t('children.title', { number });
  const isShared = child.custody === 'shared';

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="trash-2"
          color="textSecondary"
          label={t('children.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <Field label={title} isLabelHidden error={error}>
        <View style={styles.parts}>
          <DatePartInput
            label={t('dateParts.month')}
            isInvalid={error !== undefined}
            value={child.monthText}
            onChangeText={monthText => onChange({ ...child, monthText })}
          />
          <DatePartInput
            isYear
            label={t('dateParts.year')}
            isInvalid={error !== undefined}
            value={child.yearText}
            onChangeText={yearText => onChange({ ...child, yearText })}
          />
        </View>
      </Field>
      <ChoiceCard
        isPlain
        role="checkbox"
        label={CUSTODY_LABELS.shared}
        isSelected={isShared}
        onPress={() => onChange({ ...child, custody: isShared ? 'full' : 'shared' })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  parts: { flexDirection: 'row', gap: spacing.sm },
});

export default ChildCard;
