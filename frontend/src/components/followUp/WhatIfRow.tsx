import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../common/ListRow';

const WhatIfRow = () => {
  const { t } = useTranslation('followUp');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="trending-up"
      title={t('whatIf.title')}
      caption={t('whatIf.caption')}
      onPress={() => navigation.navigate('WhatIf')}
    />
  );
};

export default WhatIfRow;
