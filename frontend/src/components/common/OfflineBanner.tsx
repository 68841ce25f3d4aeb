import { useTranslation } from 'react-i18next';

import Banner from './Banner';

interface Props {
  onRetry: () => void;
  message?: string;
}

const OfflineBanner = ({ onRetry, message }: Props) => {
  const { t } = useTranslation();

  return (
    <Banner
      isAnnounced
      tone="info"
      icon="wifi-off"
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
};

export default OfflineBanner;
