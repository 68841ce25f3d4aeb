import { act, fireEventAsync, screen } from '@testing-library/react-native';

import DailyQuestionCard from '../../../src/components/assistant/DailyQuestionCard';
import { useContentStore } from '../../../src/stores/contentStore';
import { saveDailyAnswer, useDailyAnswerStore } from '../../../src/stores/dailyAnswerStore';
import { renderWithServices } from '../../support/renderWithServices';

const QUESTION = {
  date: null,
  prompt: 'Quel est le délai',
  choices: ['Un mois', 'Un an'],
  correctIndex: 0,
  explanation: 'La loi le fixe.',
  sheetId: 'rsa',
};

const publishQuestions = dailyQuestions =>
  useContentStore.setState(({ release }) => ({ release: { ...release, dailyQuestions } }));

const selectChoice = name => fireEventAsync.press(screen.getByRole('radio', { name }));

beforeEach(() => {
  useDailyAnswerStore.setState({ answersByDate: {} });
  publishQuestions({ delay: QUESTION });
});

it.each([
  ['Un mois', 'Bonne réponse'],
  ['Un an', 'Ce n’est pas ça'],
])('marks « %s » and gives the explanation', async (choice, expectedVerdict) => {
  await renderWithServices(<DailyQuestionCard />);

  await selectChoice(choice);

  expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  expect(screen.getByText('La loi le fixe.')).toBeOnTheScreen();
});

it('asks again on the day after an answer', async () => {
  saveDailyAnswer('2027-01-09', { questionId: 'delay', choiceIndex: 0, correct: true });

  await renderWithServices(<DailyQuestionCard />);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('keeps an answered question when a release dates another one today', async () => {
  await renderWithServices(<DailyQuestionCard />);
  await selectChoice('Un mois');

  const other = { ...QUESTION, date: '2027-01-10', prompt: 'Autre' };
  await act(async () => publishQuestions({ delay: QUESTION, other }));

  expect(screen.getByText('Quel est le délai')).toBeOnTheScreen();
});
