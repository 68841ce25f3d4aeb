import { getQuestion } from '../../../src/domain/profile/questions';
import { filterRelevantChoices } from '../../../src/domain/results/relevantChoices';
import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { buildProfile, loadRelease, TODAY } from '../../support/rulesets';

const release = loadRelease();

it.each([
  [{ birthDate: '2004-06-15' }, true],
  [{ birthDate: '1996-06-15' }, false],
  [{ birthDate: '1996-06-15', situations: ['young_worker'] }, true],
])('offers the young worker situation to %j: %s', (answers, expected) => {
  const profile = buildProfile(answers);

  const choices = filterRelevantChoices(
    getQuestion('situations', profile).choices,
    profile,
    summarizeResults(profile, release, TODAY)
  );

  expect(choices.some(choice => choice.value === 'young_worker')).toBe(expected);
});
