import { CLAIM_TYPES, type ClaimType } from '../claims/assessment';
import type { Profile } from '../profile/registry';

type Situation = NonNullable<Profile['situations']>[number];

const CLAIM_SITUATIONS: Record<ClaimType, Situation> = {
  deposit: 'moving',
  bank_fees: 'financial_difficulty',
  cdd_bonus: 'job_loss',
};

/** Lists the money-owed claims that the situations of `profile` make worth checking. */
export const listRelatedClaimTypes = ({ situations }: Profile): ClaimType[] =>
  CLAIM_TYPES.filter(type => situations?.includes(CLAIM_SITUATIONS[type]));
