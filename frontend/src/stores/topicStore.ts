import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useTopicStore = createPersistedStore({
  name: 'topics',
  schema: z.object({}),
  initialState: {},
});
