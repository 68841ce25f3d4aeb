import { useTranslation } from 'react-i18next';

import type { ResultRow } from '../../domain/results/resultRow';
import Badge from '../common/Badge';

interface Props {
  row: ResultRow;
}

const BADGES = {
  eligible: { icon: 'check', tone: 'success' },
  maybe: { icon: 'help-circle', tone: 'info' },
  received: { icon: 'check-circle', tone: 'neutral' },
  not_eligible: { icon: 'minus-circle', tone: 'neutral' },
  unavailable: { icon: 'slash', tone: 'neutral' },
} as const;

const StatusBadge = ({ row }: Props) => {
  const { t } = useTranslation('benefits');
  const status = row.isReceived ? 'received' : row.status;

  return <Badge {...BADGES[status]} label={t(`statuses.${status}`)} />;
};

export default StatusBadge;
