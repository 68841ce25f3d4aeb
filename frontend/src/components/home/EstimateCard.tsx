import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../domain/text/formatDate';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { useProcedureSummaries } from '../../hooks/tracker/useProcedureSummaries';
import { useToday } from '../../hooks/useToday';
import TotalCard from '../benefits/TotalCard';
import Button from '../common/Button';
import IconLine from '../common/IconLine';

const EstimateCard = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  const dueDate = useProcedureSummaries()[0]?.nextDeadline?.dueDate;

  return (
    <TotalCard summary={useResultSummary()}>
      {dueDate !== undefined && (
        <IconLine
          icon="calendar"
          text={t(dueDate < today ? 'overdueDeadline' : 'nextDeadline', {
            date: formatDate(dueDate),
          })}
        />
      )}
      <Button label={t('showResults')} onPress={() => navigation.navigate('Results')} />
    </TotalCard>
  );
};

export default EstimateCard;
