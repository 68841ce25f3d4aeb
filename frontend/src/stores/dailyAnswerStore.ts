import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useDailyAnswerStore = createPersistedStore({
  name: 'dailyAnswers',
  schema: z.object({}),
  initialState: {},
});
