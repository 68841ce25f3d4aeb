import { useTranslation } from 'react-i18next';

import TabScreen from '../../components/common/TabScreen';

const TrackerScreen = () => {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.tracker')} />;
};

export default TrackerScreen;
