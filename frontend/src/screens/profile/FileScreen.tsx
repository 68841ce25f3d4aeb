import { useTranslation } from 'react-i18next';

import TabScreen from '../../components/common/TabScreen';

const FileScreen = () => {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.file')} />;
};

export default FileScreen;
