import { useTranslation } from 'react-i18next';

import TabScreen from '../components/common/TabScreen';

const HomeScreen = () => {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.home')} />;
};

export default HomeScreen;
