import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AgencyRoutes } from '../../navigation/agencyScreens';
import ListRow from '../common/ListRow';

const AgencyReplyRow = (params: NonNullable<AgencyRoutes['AgencyReply']>) => {
  const { t } = useTranslation('agency');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="mail"
      title={t('entry.title')}
      caption={t('entry.caption')}
      onPress={() => navigation.navigate('AgencyReply', params)}
    />
  );
};

export default AgencyReplyRow;
