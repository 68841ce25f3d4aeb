import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Deadline,
  type DeadlineValues,
  DEFAULT_REMIND_DAYS_BEFORE,
} from '../../domain/deadlines/deadline';
import { REMINDER_HOUR } from '../../domain/deadlines/planReminders';
import {
  type DeadlineForm,
  MAX_LABEL_LENGTH,
  MAX_REMIND_DAYS_BEFORE,
  readDeadlineForm,
} from '../../domain/deadlines/readDeadlineForm';
import { formatNumericDate } from '../../domain/text/formatDate';
import { useRecurrenceLabel } from '../../hooks/tracker/useRecurrenceLabel';
import { useToday } from '../../hooks/useToday';
import Button from '../common/Button';
import ChoiceField from '../common/ChoiceField';
import Collapsible from '../common/Collapsible';
import DateField from '../common/DateField';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

interface Props {
  /** Absent for a new deadline. */
  deadline?: Deadline;
  onSave: (values: DeadlineValues) => void;
  onDelete?: () => void;
  onClose: () => void;
}

const REPEAT_MONTH_COUNTS = [0, 1, 3, 12];

const buildForm = (deadline?: Deadline): DeadlineForm => ({
  label: deadline?.label ?? '',
  dueDate: deadline ? formatNumericDate(deadline.dueDate) : '',
  remindDaysBefore: String(deadline?.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE),
  repeatEveryMonths: deadline?.recurrence?.everyMonths ?? 0,
});

const DeadlineSheet = ({ deadline, onSave, onDelete, onClose }: Props) => {
  const { t } = useTranslation(['tracker', 'common']);
  const today = useToday();
  const getRecurrenceLabel = useRecurrenceLabel();
  const [form, setForm] = useState(() => buildForm(deadline));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const result = readDeadlineForm(form, today, deadline);
  const errors = isSubmitted && !result.isValid ? result.errors : {};
  const dateError =
    errors.dueDate === 'date_past'
      ? t('form.errors.date_past')
      : errors.dueDate && t(`common:inputErrors.${errors.dueDate}`);
  const monthCounts = new Set([...REPEAT_MONTH_COUNTS, deadline?.recurrence?.everyMonths ?? 0]);

  const updateForm = (values: Partial<DeadlineForm>) => setForm({ ...form, ...values });
  const handleSubmit = () => (result.isValid ? onSave(result.values) : setIsSubmitted(true));

  return (
    <Sheet hasInput title={t(deadline ? 'deadlines.edit' : 'deadlines.add')} onClose={onClose}>
      <TextField
        label={t('form.label')}
        error={errors.label && t('form.errors.label_empty')}
        maxLength={MAX_LABEL_LENGTH}
        value={form.label}
        onChangeText={label => updateForm({ label })}
      />
      <DateField
        label={t('form.dueDate')}
        error={dateError}
        value={form.dueDate}
        onChangeText={dueDate => updateForm({ dueDate })}
      />
      <TextField
        label={t('form.remindDaysBefore')}
        hint={t('form.remindHint', { hour: REMINDER_HOUR })}
        error={
          errors.remindDaysBefore &&
          t('form.errors.days_invalid', { maxDays: MAX_REMIND_DAYS_BEFORE })
        }
        inputMode="numeric"
        suffix={t('form.daysSuffix')}
        value={form.remindDaysBefore}
        onChangeText={remindDaysBefore => updateForm({ remindDaysBefore })}
      />
      <Collapsible
        title={t('repeat.summary', { period: getRecurrenceLabel(form.repeatEveryMonths) })}
      >
        <ChoiceField
          isLabelHidden
          label={t('repeat.label')}
          options={[...monthCounts].map(value => ({ value, label: getRecurrenceLabel(value) }))}
          value={form.repeatEveryMonths}
          onChange={repeatEveryMonths => updateForm({ repeatEveryMonths })}
        />
      </Collapsible>
      <Button label={t('common:actions.save')} onPress={handleSubmit} />
      {onDelete && (
        <Button variant="danger" icon="trash-2" label={t('deadlines.delete')} onPress={onDelete} />
      )}
    </Sheet>
  );
};

export default DeadlineSheet;
