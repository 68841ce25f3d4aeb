import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import TotalCard from '../benefits/TotalCard';
import Button from '../common/Button';

const EstimateCard = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <TotalCard summary={useResultSummary()}>
      <Button label={t('showResults')} onPress={() => navigation.navigate('Results')} />
    </TotalCard>
  );
};

export default EstimateCard;
