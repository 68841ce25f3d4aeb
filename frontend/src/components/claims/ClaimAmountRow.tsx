import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Claim } from '../../domain/claims/claim';
import RowGroup from '../common/RowGroup';
import ClaimSummaryRow from './ClaimSummaryRow';

interface Props {
  claim: Claim;
}

/** Today's amount of a claim, leading back to its answers. */
const ClaimAmountRow = ({ claim }: Props) => {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ClaimSummaryRow
        claim={claim}
        title={t('saved.currentAmount')}
        caption={t('saved.editAnswers')}
        onPress={() =>
          navigation.navigate('ClaimForm', { type: claim.type, claimId: claim.id }, { pop: true })
        }
      />
    </RowGroup>
  );
};

export default ClaimAmountRow;
