import type { ClaimContext } from '../../domain/claims/assessment';
import { useRelease } from '../../stores/contentStore';
import { useToday } from '../useToday';

export const useClaimContext = (): ClaimContext => ({
  parameters: useRelease().parameters,
  evaluationDate: useToday(),
});
