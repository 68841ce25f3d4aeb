import { useTranslation } from 'react-i18next';

import { formatCents } from '../../domain/claims/cents';
import type { Claim } from '../../domain/claims/claim';
import { evaluateClaim } from '../../domain/claims/evaluateClaim';
import { useClaimContext } from '../../hooks/claims/useClaimContext';
import { useClaimStore } from '../../stores/claimStore';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import { CLAIM_ICONS } from './claimIcons';

interface Props {
  claim: Claim;
  title: string;
  caption: string;
  onPress: (isDue: boolean) => void;
}

/** A saved claim with its amount as of today, or the reason why it has none. */
const ClaimSummaryRow = ({ claim, title, caption, onPress }: Props) => {
  const { t } = useTranslation('claims');
  const { assessment } = evaluateClaim(claim.type, claim.inputs, useClaimContext());
  const hasDraft = useClaimStore(state => claim.id in state.drafts);
  const isDue = assessment?.status === 'due';

  const renderBadge = () => {
    if (hasDraft) return <Badge tone="warning" icon="edit-2" label={t('saved.unsavedChanges')} />;
    if (!assessment)
      return <Badge tone="warning" icon="alert-triangle" label={t('result.incomplete')} />;
    if (assessment.status === 'due') return null;
    return <Badge tone="neutral" icon="info" label={t(`result.status.${assessment.status}`)} />;
  };

  return (
    <ListRow
      icon={CLAIM_ICONS[claim.type]}
      title={title}
      caption={caption}
      value={
        isDue && (
          <AppText variant="bodyStrong" isTabular>
            {formatCents(assessment.amountCents)}
          </AppText>
        )
      }
      footer={renderBadge()}
      onPress={() => onPress(isDue)}
    />
  );
};

export default ClaimSummaryRow;
