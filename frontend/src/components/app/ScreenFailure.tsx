import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import CenteredPage from './CenteredPage';

interface Props {
  onRetry: () => void;
}

const ScreenFailure = ({ onRetry }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <CenteredPage>
      <EmptyState
        illustration="search"
        title={t('screenFailure.title')}
        message={t('screenFailure.message')}
      >
        <Button label={t('actions.retry')} onPress={onRetry} />
        {navigation.canGoBack() && (
          <Button
            variant="tertiary"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </EmptyState>
    </CenteredPage>
  );
};

export default ScreenFailure;
