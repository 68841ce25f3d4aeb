import { findQuestionError, isHistoryFull } from '../../../src/domain/assistant/topic';

it.each([
  ['a blank question', ' \n', false, 'question_empty'],
  ['a photo without a question', '', true, null],
  ['2,000 characters', 'a'.repeat(2000), false, null],
  ['2,000 characters of two code units', '𝄞'.repeat(2000), false, null],
  ['2,001 characters', 'a'.repeat(2001), true, 'question_too_long'],
])('validates %s', (_description, text, hasPhoto, expectedError) => {
  expect(findQuestionError(text, hasPhoto)).toBe(expectedError);
});

it('measures the history in bytes, not in characters', () => {
  const buildTopics = character => [{ exchanges: [{ question: character.repeat(800_000) }] }];

  expect(isHistoryFull(buildTopics('e'))).toBe(false);
  expect(isHistoryFull(buildTopics('é'))).toBe(true);
});
