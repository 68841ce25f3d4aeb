import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ClaimType } from '../../domain/claims/assessment';
import ListRow from '../common/ListRow';
import { CLAIM_ICONS } from './claimIcons';

const RelatedClaimRow = ({ type }: { type: ClaimType }) => {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();

  return (
    <ListRow
      icon={CLAIM_ICONS[type]}
      title={t(`types.${type}.question`)}
      caption={t(`types.${type}.scope`)}
      onPress={() => navigation.navigate('ClaimForm', { type })}
    />
  );
};

export default RelatedClaimRow;
