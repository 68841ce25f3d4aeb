import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Deadline } from '../../domain/deadlines/deadline';
import { formatDate } from '../../domain/text/formatDate';
import { useRecurrenceLabel } from '../../hooks/tracker/useRecurrenceLabel';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconLine from '../common/IconLine';
import SelectionMark from '../common/SelectionMark';
import Touchable from '../common/Touchable';
import DueBadge from './DueBadge';
import ReminderLine from './ReminderLine';

interface Props {
  deadline: Deadline;
  /** False once it is ticked, or its procedure no longer reminds. */
  isOpen: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

const DeadlineRow = ({ deadline, isOpen, onToggle, onEdit }: Props) => {
  const { t } = useTranslation('tracker');
  const getRecurrenceLabel = useRecurrenceLabel();
  const { label, dueDate, done, recurrence } = deadline;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={label}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <SelectionMark role="checkbox" isSelected={done} />
      </Touchable>
      <Touchable accessibilityHint={t('deadlines.edit')} onPress={onEdit} style={styles.details}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={done ? 'textSecondary' : 'textPrimary'}>
            {label}
          </AppText>
          <View style={styles.date}>
            <AppText variant="caption" color="textSecondary">
              {formatDate(dueDate)}
            </AppText>
            {isOpen && <DueBadge dueDate={dueDate} />}
          </View>
          {recurrence && (
            <IconLine isCaption icon="repeat" text={getRecurrenceLabel(recurrence.everyMonths)} />
          )}
          {isOpen && <ReminderLine deadline={deadline} />}
        </View>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  checkbox: { alignItems: 'center', justifyContent: 'center', marginLeft: -spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default DeadlineRow;
