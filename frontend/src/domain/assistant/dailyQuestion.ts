import { z } from 'zod';

import type { Release } from '../content/releaseSchema';
import { countDaysBetween } from '../elapsedTime';

const ROTATION_START_DATE = '1970-01-01';

export const dailyAnswerSchema = z.object({
  questionId: z.string(),
  choiceIndex: z.int(),
  correct: z.boolean(),
});

export type DailyAnswer = z.infer<typeof dailyAnswerSchema>;

/** Returns the question dated `today`, or else the next in the rotation of those not dated later. */
export const selectDailyQuestionId = (
  questions: Release['dailyQuestions'],
  today: string
): string | undefined => {
  const ids = Object.keys(questions).sort();
  const datedId = ids.find(id => questions[id]?.date === today);
  if (datedId !== undefined) return datedId;

  const rotationIds = ids.filter(id => (questions[id]?.date ?? today) <= today);
  return rotationIds[countDaysBetween(ROTATION_START_DATE, today) % rotationIds.length];
};
