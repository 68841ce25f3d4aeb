import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useProcedureStore = createPersistedStore({
  name: 'procedures',
  schema: z.object({}),
  initialState: {},
});
