import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useEntitlementStore = createPersistedStore({
  name: 'entitlement',
  schema: z.object({}),
  initialState: {},
});
