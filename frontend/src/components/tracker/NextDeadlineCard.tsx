import { useTranslation } from 'react-i18next';

import type { Deadline } from '../../domain/deadlines/deadline';
import { listOpenDeadlines, type Procedure } from '../../domain/procedures/procedure';
import { sortDeadlines } from '../../domain/procedures/sortProcedures';
import { formatDate } from '../../domain/text/formatDate';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import DueBadge from './DueBadge';

interface Props {
  procedure: Procedure;
  deadlines: Deadline[];
}

/** A notification names no deadline, so the screen that it opens starts with the next one. */
const NextDeadlineCard = ({ procedure, deadlines }: Props) => {
  const { t } = useTranslation('tracker');
  const [deadline] = sortDeadlines(listOpenDeadlines([procedure], deadlines));
  if (!deadline) return null;

  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title={deadline.label}
        caption={t('deadlines.dueOn', { date: formatDate(deadline.dueDate) })}
        footer={<DueBadge dueDate={deadline.dueDate} />}
      />
    </RowGroup>
  );
};

export default NextDeadlineCard;
