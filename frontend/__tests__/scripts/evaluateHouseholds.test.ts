import path from 'node:path';

import { evaluateCase, scoreCases } from '../../scripts/households/evaluateCase';
import { readCases } from '../../scripts/households/readCases';
import { loadRelease } from '../support/rulesets';

const release = loadRelease();
const cases = readCases(path.join(__dirname, '../fixtures/households.jsonl'));
const reports = cases.map(householdCase => evaluateCase(householdCase, release));

const evaluateTenant = answers =>
  evaluateCase({ ...cases[0], profile: { ...cases[0].profile, ...answers } }, release);

it.each(Object.entries(scoreCases(cases, reports)))(
  'matches at least 99% of the reference values of %s',
  (_code, { checkedCount, failedIds }) => {
    expect(failedIds.length / checkedCount).toBeLessThanOrEqual(0.01);
  }
);

it('counts a value more than one euro away as a failure', () => {
  const householdCase = { ...cases[0], expected: { housing_aid: 85.01 } };

  expect(scoreCases([householdCase], reports).housing_aid.failedIds).toEqual(['public-0001']);
});

it.each([
  ['monthlyNetIncome', 'housing_aid'],
  ['childrenAges', 'family_allowance'],
  ['isPregnant', 'birth_premium'],
  ['disabilityLevel', 'aah'],
])('treats a null %s as unanswered', (name, code) => {
  const { actual, statuses, missingFields } = evaluateTenant({ [name]: null });

  expect([actual[code], statuses[code]]).toEqual([null, 'maybe']);
  expect(missingFields[code]).toContain(name);
});

it('names the line of a file that is not in the case format', () => {
  expect(() => readCases(path.join(__dirname, '../fixtures/households.md'))).toThrow('line 1');
});
