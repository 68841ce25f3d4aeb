import { z } from 'zod';

import { type Claim, claimSchema, rawInputsSchema } from '../domain/claims/claim';
import type { RawInputs } from '../domain/claims/InputReader';
import { omitKey } from '../domain/collections';
import { createPersistedStore } from './createPersistedStore';
import { createRecordFields, type RecordServices, updateRecords } from './records';

export const useClaimStore = createPersistedStore({
  name: 'claims',
  schema: z.object({
    claims: z.array(claimSchema),
    /** Answers typed but not saved, by claim id, or by type for a new claim. */
    drafts: z.record(z.string(), rawInputsSchema),
  }),
  initialState: { claims: [], drafts: {} },
});

export const useClaim = (id: string | null | undefined): Claim | undefined =>
  useClaimStore(state => state.claims.find(claim => claim.id === id));

export const saveClaimDraft = (key: string, inputs: RawInputs): void =>
  useClaimStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: inputs } }));

export const discardClaimDraft = (key: string): void =>
  useClaimStore.setState(({ drafts }) => ({
    drafts: omitKey(drafts, key),
  }));

/** Returns the id of the new claim. */
export const createClaim = (
  services: RecordServices,
  values: Pick<Claim, 'type' | 'inputs' | 'amountClaimed'>
): string => {
  const record = createRecordFields(services);
  const claim = { ...record, ...values, updatedAt: record.createdAt, letters: {}, sentDate: null };
  useClaimStore.setState(({ claims }) => ({ claims: [claim, ...claims] }));
  return claim.id;
};

export const updateClaim = (services: RecordServices, id: string, values: Partial<Claim>): void =>
  useClaimStore.setState(({ claims }) => ({
    claims: updateRecords(
      services,
      claims,
      claim => claim.id === id,
      claim => ({ ...claim, ...values })
    ),
  }));

export const deleteClaim = (id: string): void => {
  discardClaimDraft(id);
  useClaimStore.setState(({ claims }) => ({ claims: claims.filter(claim => claim.id !== id) }));
};
