import { z } from 'zod';

import { dailyAnswerSchema, type DailyAnswer } from '../domain/assistant/dailyQuestion';
import { createPersistedStore } from './createPersistedStore';

export const useDailyAnswerStore = createPersistedStore({
  name: 'dailyAnswers',
  schema: z.object({ answersByDate: z.record(z.string(), dailyAnswerSchema) }),
  initialState: { answersByDate: {} },
});

export const saveDailyAnswer = (date: string, answer: DailyAnswer): void =>
  useDailyAnswerStore.setState(({ answersByDate }) => ({
    answersByDate: { ...answersByDate, [date]: answer },
  }));
