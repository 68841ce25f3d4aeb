import { useTranslation } from 'react-i18next';

import ClaimAmountRow from '../../components/claims/ClaimAmountRow';
import ClaimResult from '../../components/claims/ClaimResult';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import LetterEditor from '../../components/letters/LetterEditor';
import { getDebtorName, getLetterDraft } from '../../domain/claims/claim';
import { evaluateClaim } from '../../domain/claims/evaluateClaim';
import { writeClaimLetter } from '../../domain/claims/writeClaimLetter';
import { useClaimContext } from '../../hooks/claims/useClaimContext';
import { useClaimProcedure } from '../../hooks/claims/useClaimProcedure';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { updateClaim, useClaim } from '../../stores/claimStore';

const ClaimLetterScreen = ({ route }: ScreenProps<'ClaimLetter'>) => {
  const { claimId, kind } = route.params;
  const { t } = useTranslation('claims');
  const services = useServices();
  const context = useClaimContext();
  const claim = useClaim(claimId);
  const { isTracked, trackClaim } = useClaimProcedure(claimId);

  if (!claim) {
    return (
      <Screen>
        <EmptyState illustration="search" title={t('saved.missing')} />
      </Screen>
    );
  }

  const { type, sentDate } = claim;
  const title = t(`letterKinds.${kind}`);
  const { assessment } = evaluateClaim(type, claim.inputs, context);
  if (assessment?.status !== 'due') {
    return (
      <Screen title={title}>
        <ClaimAmountRow claim={claim} />
        {assessment && <ClaimResult type={type} assessment={assessment} />}
      </Screen>
    );
  }

  const isToMediator = kind === 'mediation' && type !== 'cdd_bonus';

  return (
    <LetterEditor
      title={title}
      content={writeClaimLetter(kind, {
        type,
        assessment,
        sentDate,
        debtorName: getDebtorName(claim),
      })}
      draft={getLetterDraft(claim, kind)}
      onChangeDraft={draft =>
        updateClaim(services, claimId, { letters: { ...claim.letters, [kind]: draft } })
      }
      fileName={`${t(`fileNames.${kind}`)}-${context.evaluationDate}.pdf`}
      recipientHint={
        isToMediator ? t(`mediationRecipientHint.${type}`) : t(`types.${type}.recipientHint`)
      }
      referenceLabel={t(`types.${type}.referenceLabel`)}
      nextAction={{
        label: t(isTracked ? 'openProcedure' : 'track'),
        onPress: () => trackClaim(claim),
      }}
    >
      <ClaimAmountRow claim={claim} />
    </LetterEditor>
  );
};

export default ClaimLetterScreen;
