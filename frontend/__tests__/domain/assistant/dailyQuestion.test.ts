import { selectDailyQuestionId } from '../../../src/domain/assistant/dailyQuestion';

const UNDATED = { first: { date: null }, second: { date: null }, third: { date: null } };
const DATES = ['2026-12-31', '2027-01-01', '2027-01-02'];

it('selects the question dated today', () => {
  const questions = { ...UNDATED, dated: { date: '2027-01-10' } };

  expect(selectDailyQuestionId(questions, '2027-01-10')).toBe('dated');
});

it('shows every question once before repeating one', () => {
  const ids = DATES.map(date => selectDailyQuestionId(UNDATED, date));

  expect(ids.sort()).toEqual(['first', 'second', 'third']);
});

it('leaves a question out of the rotation until its date', () => {
  const questions = { future: { date: '2027-06-01' }, past: { date: '2026-06-01' } };

  expect(DATES.map(date => selectDailyQuestionId(questions, date))).toEqual([
    'past',
    'past',
    'past',
  ]);
});

it('selects nothing when no question is published', () => {
  expect(selectDailyQuestionId({}, '2027-01-10')).toBeUndefined();
});
