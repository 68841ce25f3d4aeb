import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeadlinePlan } from '../../domain/deadlines/deadline';
import { type EventTemplate, planEventDeadline } from '../../domain/deadlines/planTemplateDeadline';
import { formatDate } from '../../domain/text/formatDate';
import { parseDate } from '../../domain/text/parseDate';
import { useToday } from '../../hooks/useToday';
import Banner from '../common/Banner';
import Button from '../common/Button';
import DateField from '../common/DateField';
import Sheet from '../common/Sheet';

interface Props {
  template: EventTemplate;
  onSave: (plan: DeadlinePlan) => void;
  onClose: () => void;
}

/** Asks for the date of the event from which a deadline runs, and previews that deadline. */
const EventDateSheet = ({ template, onSave, onClose }: Props) => {
  const { t } = useTranslation(['tracker', 'common']);
  const today = useToday();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const date = parseDate(text);
  const plan = date.isValid ? planEventDeadline(template, date.value, today) : null;
  const isPast = plan !== null && plan.dueDate < today;

  return (
    <Sheet hasInput title={template.label} onClose={onClose}>
      <DateField
        label={template.eventLabel}
        error={isSubmitted && !date.isValid ? t(`common:inputErrors.${date.error}`) : undefined}
        value={text}
        onChangeText={setText}
      />
      {plan && (
        <Banner
          tone={isPast ? 'warning' : 'info'}
          icon="calendar"
          message={t(isPast ? 'proposals.past' : 'proposals.preview', {
            date: formatDate(plan.dueDate),
          })}
        />
      )}
      <Button
        label={t('proposals.submit')}
        onPress={() => (plan ? onSave(plan) : setIsSubmitted(true))}
      />
    </Sheet>
  );
};

export default EventDateSheet;
