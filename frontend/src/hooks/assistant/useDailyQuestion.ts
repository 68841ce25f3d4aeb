import { selectDailyQuestionId, type DailyAnswer } from '../../domain/assistant/dailyQuestion';
import type { DailyQuestion } from '../../domain/content/sheetSchema';
import { useRelease } from '../../stores/contentStore';
import { saveDailyAnswer, useDailyAnswerStore } from '../../stores/dailyAnswerStore';
import { useToday } from '../useToday';

interface DailyQuestionState {
  question: DailyQuestion;
  answer?: DailyAnswer;
  submitChoice: (choiceIndex: number) => void;
}

/** Returns null when there is no question to show today. */
export const useDailyQuestion = (): DailyQuestionState | null => {
  const today = useToday();
  const { dailyQuestions } = useRelease();
  const answer = useDailyAnswerStore(state => state.answersByDate[today]);

  // A new release can shift the rotation, so an answer keeps its own question on screen.
  const questionId = answer?.questionId ?? selectDailyQuestionId(dailyQuestions, today);
  const question = questionId === undefined ? undefined : dailyQuestions[questionId];
  if (questionId === undefined || question === undefined) return null;

  const submitChoice = (choiceIndex: number) =>
    saveDailyAnswer(today, {
      questionId,
      choiceIndex,
      correct: choiceIndex === question.correctIndex,
    });

  return { question, answer, submitChoice };
};
