import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../domain/elapsedTime';
import { useToday } from '../../hooks/useToday';
import Badge from '../common/Badge';

interface Props {
  dueDate: string;
}

const SOON_DAYS = 7;
const MAX_COUNTED_DAYS = 90;
/** The longest month and year, so that « plus de » is always true. */
const DAYS_PER_MONTH = 31;
const DAYS_PER_YEAR = 366;

const DueBadge = ({ dueDate }: Props) => {
  const { t } = useTranslation('tracker');
  const dayCount = countDaysBetween(useToday(), dueDate);

  if (dayCount < 0) {
    return (
      <Badge tone="danger" icon="alert-circle" label={t('due.overdue', { count: -dayCount })} />
    );
  }

  const getLabel = (): string => {
    if (dayCount === 0) return t('due.today');
    if (dayCount === 1) return t('due.tomorrow');
    if (dayCount <= MAX_COUNTED_DAYS) return t('due.upcoming', { count: dayCount });
    return dayCount <= DAYS_PER_YEAR
      ? t('due.months', { count: Math.floor((dayCount - 1) / DAYS_PER_MONTH) })
      : t('due.years', { count: Math.floor((dayCount - 1) / DAYS_PER_YEAR) });
  };

  return (
    <Badge tone={dayCount <= SOON_DAYS ? 'warning' : 'info'} icon="clock" label={getLabel()} />
  );
};

export default DueBadge;
