import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useFollowUpStore = createPersistedStore({
  name: 'followUp',
  schema: z.object({}),
  initialState: {},
});
