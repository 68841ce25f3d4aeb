import { z } from 'zod';

import { type AgencyCase, agencyCaseSchema } from '../domain/agency/notice';
import { omitKey } from '../domain/collections';
import { isoDateSchema } from '../domain/content/commonSchema';
import {
  rightsSnapshotSchema,
  rightsUpdateSchema,
  upcomingRightSchema,
} from '../domain/followUp/rightsSchema';
import { createPersistedStore } from './createPersistedStore';

export const useFollowUpStore = createPersistedStore({
  name: 'followUp',
  schema: z.object({
    /** Keyed by the `claimId` of the case's procedure. */
    agencyCases: z.record(z.string(), agencyCaseSchema),
    snapshot: rightsSnapshotSchema.nullable(),
    /** When the user last edited or confirmed the profile. */
    reviewDate: isoDateSchema.nullable(),
    updates: z.array(rightsUpdateSchema),
    upcomingRights: z.array(upcomingRightSchema),
    dismissedUpcomingCodes: z.array(z.string()),
  }),
  initialState: {
    agencyCases: {},
    snapshot: null,
    reviewDate: null,
    updates: [],
    upcomingRights: [],
    dismissedUpcomingCodes: [],
  },
});

export const useAgencyCase = (caseId: string | null): AgencyCase | undefined =>
  useFollowUpStore(state => (caseId === null ? undefined : state.agencyCases[caseId]));

export const saveAgencyCase = (caseId: string, agencyCase: AgencyCase): void =>
  useFollowUpStore.setState(state => ({
    agencyCases: { ...state.agencyCases, [caseId]: agencyCase },
  }));

export const deleteAgencyCase = (caseId: string | null): void =>
  useFollowUpStore.setState(state => ({
    agencyCases: caseId === null ? state.agencyCases : omitKey(state.agencyCases, caseId),
  }));

export const confirmProfile = (reviewDate: string): void =>
  useFollowUpStore.setState({ reviewDate });

export const dismissUpdates = (): void => useFollowUpStore.setState({ updates: [] });

export const dismissUpcomingRight = (code: string): void =>
  useFollowUpStore.setState(state => ({
    dismissedUpcomingCodes: [...state.dismissedUpcomingCodes, code],
  }));
