import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useLockStore = createPersistedStore({
  name: 'lock',
  schema: z.object({}),
  initialState: {},
});
