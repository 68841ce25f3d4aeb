import { useTranslation } from 'react-i18next';

import TabScreen from '../../components/common/TabScreen';

const AssistantScreen = () => {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.assistant')} />;
};

export default AssistantScreen;
