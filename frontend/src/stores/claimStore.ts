import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useClaimStore = createPersistedStore({
  name: 'claims',
  schema: z.object({}),
  initialState: {},
});
