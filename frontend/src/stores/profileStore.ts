import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useProfileStore = createPersistedStore({
  name: 'profile',
  schema: z.object({}),
  initialState: {},
});
