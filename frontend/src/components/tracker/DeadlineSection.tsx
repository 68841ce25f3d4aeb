import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Deadline,
  type DeadlineValues,
  editDeadline,
  toggleDeadline,
} from '../../domain/deadlines/deadline';
import { isProcedureReminding, type Procedure } from '../../domain/procedures/procedure';
import { sortDeadlines } from '../../domain/procedures/sortProcedures';
import { formatDate } from '../../domain/text/formatDate';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { addDeadline, deleteDeadline, updateDeadline } from '../../stores/procedureStore';
import Button from '../common/Button';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import DeadlineRow from './DeadlineRow';
import DeadlineSheet from './DeadlineSheet';
import ReminderStatusBanner from './ReminderStatusBanner';

interface Props {
  procedure: Procedure;
  deadlines: Deadline[];
}

const DeadlineSection = ({ procedure, deadlines }: Props) => {
  const { t } = useTranslation('tracker');
  const services = useServices();
  const today = useToday();
  const showToast = useToast();
  const [sheet, setSheet] = useState<{ deadline?: Deadline } | null>(null);
  const editedDeadline = sheet?.deadline;

  const isOpen = (deadline: Deadline) => !deadline.done && isProcedureReminding(procedure);

  const handleToggle = (deadline: Deadline) => {
    const toggled = toggleDeadline(deadline, today);
    updateDeadline(services, deadline.id, () => toggled);
    if (toggled.recurrence)
      showToast(t('deadlines.movedOn', { date: formatDate(toggled.dueDate) }));
  };

  const handleSave = (values: DeadlineValues) => {
    if (editedDeadline) {
      updateDeadline(services, editedDeadline.id, deadline => editDeadline(deadline, values));
    } else {
      addDeadline(services, procedure.id, values);
    }
    setSheet(null);
    showToast(t('deadlines.saved'));
  };

  const handleDelete = (id: string) => {
    deleteDeadline(id);
    setSheet(null);
    showToast(t('deadlines.deleted'));
  };

  return (
    <Section title={t('deadlines.title')}>
      {deadlines.some(isOpen) && <ReminderStatusBanner />}
      {deadlines.length > 0 && (
        <RowGroup>
          {sortDeadlines(deadlines).map(deadline => (
            <DeadlineRow
              key={deadline.id}
              deadline={deadline}
              isOpen={isOpen(deadline)}
              onToggle={() => handleToggle(deadline)}
              onEdit={() => setSheet({ deadline })}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('deadlines.add')}
        onPress={() => setSheet({})}
      />
      {sheet && (
        <DeadlineSheet
          deadline={editedDeadline}
          onSave={handleSave}
          onDelete={editedDeadline && (() => handleDelete(editedDeadline.id))}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
};

export default DeadlineSection;
