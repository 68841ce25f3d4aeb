import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import CenteredPage from './CenteredPage';

interface Props {
  onRetry: () => void;
  onContinue: () => void;
}

const StorageFailure = ({ onRetry, onContinue }: Props) => {
  const { t } = useTranslation();

  return (
    <CenteredPage>
      <EmptyState
        illustration="search"
        title={t('storageFailure.title')}
        message={t('storageFailure.message')}
      >
        <Button label={t('actions.retry')} onPress={onRetry} />
        <Button variant="tertiary" label={t('storageFailure.continue')} onPress={onContinue} />
      </EmptyState>
    </CenteredPage>
  );
};

export default StorageFailure;
