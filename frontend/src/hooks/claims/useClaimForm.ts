import type { ClaimAssessment, ClaimType } from '../../domain/claims/assessment';
import { convertToEuros } from '../../domain/claims/cents';
import type { Claim } from '../../domain/claims/claim';
import { evaluateClaim } from '../../domain/claims/evaluateClaim';
import type { RawInputs } from '../../domain/claims/InputReader';
import { prefillClaimInputs } from '../../domain/claims/prefillClaimInputs';
import {
  createClaim,
  discardClaimDraft,
  saveClaimDraft,
  useClaimStore,
} from '../../stores/claimStore';
import { useProfile } from '../../stores/profileStore';
import { useServices } from '../useServices';
import { useClaimContext } from './useClaimContext';
import { useClaimProcedure } from './useClaimProcedure';

/** Holds the answers of a new or saved claim as a stored draft, so that leaving loses nothing. */
export const useClaimForm = (type: ClaimType, claim: Claim | undefined) => {
  const services = useServices();
  const context = useClaimContext();
  const profile = useProfile();
  const { changeClaim } = useClaimProcedure(claim?.id);
  const draftKey = claim?.id ?? type;
  const draft = useClaimStore(state => state.drafts[draftKey]);
  const inputs = draft ?? claim?.inputs ?? prefillClaimInputs(type, profile);

  return {
    inputs,
    ...evaluateClaim(type, inputs, context),
    hasDraft: draft !== undefined,
    changeInputs: (newInputs: RawInputs) => saveClaimDraft(draftKey, newInputs),
    discardDraft: () => discardClaimDraft(draftKey),

    /** Returns the id of the claim. */
    saveClaim({ amountCents }: ClaimAssessment): string {
      const values = { type, inputs, amountClaimed: convertToEuros(amountCents) };
      discardClaimDraft(draftKey);
      if (!claim) return createClaim(services, values);
      changeClaim(claim, values);
      return claim.id;
    },
  };
};
