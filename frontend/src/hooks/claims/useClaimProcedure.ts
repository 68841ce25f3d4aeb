import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';

import { getParisDate } from '../../domain/calendar';
import { type Claim, getDebtorName } from '../../domain/claims/claim';
import { evaluateClaim } from '../../domain/claims/evaluateClaim';
import { planEscalation } from '../../domain/claims/planEscalation';
import { findPlannedProcedure } from '../../domain/procedures/procedure';
import { deleteClaim, updateClaim } from '../../stores/claimStore';
import {
  deleteProcedure,
  rescheduleDeadlines,
  useProcedureStore,
} from '../../stores/procedureStore';
import { useStartProcedure } from '../tracker/useStartProcedure';
import { useServices } from '../useServices';
import { useClaimContext } from './useClaimContext';
import { useClaimMessages } from './useClaimMessages';

/** The actions on a saved claim that also concern its procedure. */
export const useClaimProcedure = (claimId: string | undefined) => {
  const { t } = useTranslation('claims');
  const services = useServices();
  const context = useClaimContext();
  const translate = useClaimMessages();
  const openProcedure = useStartProcedure();
  const procedure = useProcedureStore(state => findPlannedProcedure(state.procedures, { claimId }));

  const planClaim = ({ type, inputs, sentDate }: Claim) => {
    const { assessment } = evaluateClaim(type, inputs, context);
    const timeLimits = assessment?.status === 'due' ? assessment.timeLimits : [];
    const startDate = procedure
      ? getParisDate(DateTime.fromISO(procedure.createdAt))
      : context.evaluationDate;
    return planEscalation({ type, timeLimits, startDate, sentDate, context, translate });
  };

  return {
    isTracked: procedure !== undefined,

    trackClaim(claim: Claim): void {
      const title = [t(`types.${claim.type}.title`), getDebtorName(claim)]
        .filter(Boolean)
        .join(' – ');
      openProcedure({ title, claimId: claim.id, ...planClaim(claim) });
    },

    /** Saves `values`, and moves the deadlines that depend on them. */
    changeClaim(claim: Claim, values: Partial<Claim>): void {
      updateClaim(services, claim.id, values);
      if (!procedure) return;
      const { deadlines } = planClaim({ ...claim, ...values });
      rescheduleDeadlines(services, procedure.id, deadlines, planClaim(claim).deadlines);
    },

    deleteClaimAndProcedure(claim: Claim): void {
      if (procedure) deleteProcedure(procedure.id);
      deleteClaim(claim.id);
    },
  };
};
