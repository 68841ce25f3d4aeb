import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AgencyReplyRow from '../agency/AgencyReplyRow';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** What stays available offline and at the cap. */
const FreeTools = () => {
  const { t } = useTranslation('sheets');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="book-open"
        title={t('list.title')}
        caption={t('list.subtitle')}
        onPress={() => navigation.navigate('SheetList')}
      />
      <AgencyReplyRow />
    </RowGroup>
  );
};

export default FreeTools;
