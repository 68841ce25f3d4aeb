import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Claim } from '../../domain/claims/claim';
import { CLAIM_LETTER_KINDS } from '../../domain/claims/writeClaimLetter';
import type { Procedure, ProcedureStep } from '../../domain/procedures/procedure';
import { useClaimProcedure } from '../../hooks/claims/useClaimProcedure';
import { useServices } from '../../hooks/useServices';
import { markStep } from '../../stores/procedureStore';
import Button from '../common/Button';
import TextLink from '../common/TextLink';
import ProcedureSteps from '../tracker/ProcedureSteps';
import ClaimAmountRow from './ClaimAmountRow';
import SentDateSheet from './SentDateSheet';

interface Props {
  claim: Claim;
  procedure: Procedure;
}

/** The steps of a claim, each with the letter that it sends. */
const ClaimProcedureSteps = ({ claim, procedure }: Props) => {
  const { t } = useTranslation('claims');
  const services = useServices();
  const navigation = useNavigation();
  const { changeClaim } = useClaimProcedure(claim.id);
  const [isAskingSentDate, setIsAskingSentDate] = useState(false);

  const saveSentDate = (sentDate: string) => {
    setIsAskingSentDate(false);
    markStep(services, procedure.id, 'formal_notice', true);
    changeClaim(claim, { sentDate });
  };

  const renderControls = (step: ProcedureStep, doneButton: ReactNode) => {
    const kind = CLAIM_LETTER_KINDS.find(value => value === step.id);
    return (
      <>
        {kind && (
          <TextLink
            icon="mail"
            label={t(`prepareLetter.${kind}`)}
            onPress={() => navigation.navigate('ClaimLetter', { claimId: claim.id, kind })}
          />
        )}
        {kind === 'formal_notice' && !step.done ? (
          <Button
            variant="secondary"
            icon="check"
            label={t('sent.action')}
            onPress={() => setIsAskingSentDate(true)}
          />
        ) : (
          doneButton
        )}
      </>
    );
  };

  return (
    <>
      <ClaimAmountRow claim={claim} />
      <ProcedureSteps procedure={procedure} renderControls={renderControls} />
      {isAskingSentDate && (
        <SentDateSheet onSave={saveSentDate} onClose={() => setIsAskingSentDate(false)} />
      )}
    </>
  );
};

export default ClaimProcedureSteps;
