import path from 'node:path';

import fc from 'fast-check';

import { buildCaseProfile } from '../../../scripts/households/householdCase';
import { readCases } from '../../../scripts/households/readCases';
import { CATALOGUE_FIELDS } from '../../../src/domain/profile/fields/catalogue';
import { CATALOGUE_SITUATIONS } from '../../../src/domain/profile/fields/catalogue/situations';
import { getQuestion } from '../../../src/domain/profile/questions';
import { getField } from '../../../src/domain/profile/registry';
import { createAnswerResolver } from '../../../src/domain/profile/resolveAnswers';
import { evaluateBenefits } from '../../../src/domain/rules/evaluateBenefits';
import { buildScenarioProfile } from '../../../src/domain/rules/scenarios';
import { DATE, findRow, release, summarizeAnswers } from './catalogueHelpers';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };
/** `npm run evaluate:households` reports the median of the whole file. */
const SAMPLE_SIZE = 100;

const createAnswerArbitrary = field => {
  if (field.type === 'boolean') return fc.boolean();
  if (field.type === 'choice') return fc.constantFrom(...Object.keys(field.options));
  if (field.type === 'date') return fc.constantFrom('2020-03-01', '2026-12-15');
  return fc.integer({ min: field.min ?? 0, max: Math.min(field.max ?? 5000, 5000) });
};

const createProfileArbitrary = (wrapAnswer = arbitrary => arbitrary) =>
  fc
    .record({
      situations: fc.subarray(Object.keys(CATALOGUE_SITUATIONS), { minLength: 8 }),
      birthDate: fc.constantFrom('2008-06-15', '2003-06-15', '1968-06-15', '1950-06-15'),
      childrenAges: fc.array(fc.integer({ min: 0, max: 22 }), { maxLength: 9 }),
      hasPartner: fc.boolean(),
      postcode: fc.constantFrom('69007', '75011', '97400'),
      housingStatus: createAnswerArbitrary(getField('housingStatus')),
      employment: createAnswerArbitrary(getField('employment')),
      monthlyNetIncome: fc.constantFrom(0, 600, 1500, 6000),
      ...Object.fromEntries(
        Object.entries(CATALOGUE_FIELDS).map(([name, field]) => [
          name,
          wrapAnswer(createAnswerArbitrary(field)),
        ])
      ),
    })
    .map(answers => buildScenarioProfile(answers, DATE));

const partialProfileArbitrary = createProfileArbitrary(answer => fc.option(answer, { freq: 3 }));

const listSituations = answers =>
  getQuestion('situations', buildScenarioProfile(answers, DATE)).choices.map(({ value }) => value);

describe('life events', () => {
  it('leaves at most five results open for the median reference household', () => {
    const cases = readCases(path.join(__dirname, '../../fixtures/households.jsonl'));

    const maybeCounts = cases
      .slice(0, SAMPLE_SIZE)
      .map(householdCase =>
        evaluateBenefits(buildCaseProfile(householdCase), release, householdCase.evaluationDate)
      )
      .map(results => results.filter(({ status }) => status === 'maybe').length)
      .sort((first, second) => first - second);

    expect(maybeCounts[maybeCounts.length / 2]).toBeLessThanOrEqual(5);
  });

  it('asks a follow-up question once its situation is selected', () => {
    const summary = summarizeAnswers({ situations: ['home_services'] });

    expect(findRow(summary, 'home_services_tax_credit').missingFields).toEqual([
      'homeServicesMonthlyCost',
    ]);
  });

  it('ignores a follow-up answer once its situation is deselected', () => {
    const summary = summarizeAnswers({ situations: [], homeServicesMonthlyCost: 150 });

    expect(findRow(summary, 'home_services_tax_credit').status).toBe('not_eligible');
  });

  it('offers childcare to parents only', () => {
    expect(listSituations({ childrenAges: [2] })).toContain('childcare');
    expect(listSituations({ childrenAges: [] })).not.toContain('childcare');
  });

  it('keeps a selected situation in the list so that it can be deselected', () => {
    expect(listSituations({ childrenAges: [], situations: ['childcare'] })).toContain('childcare');
  });
});

describe('any combination of follow-up answers', () => {
  it('evaluates without a faulty rule', () => {
    fc.assert(
      fc.property(partialProfileArbitrary, profile => {
        const results = evaluateBenefits(profile, release, DATE);

        expect(results.filter(({ error }) => error !== null)).toEqual([]);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('never announces an eligible amount of zero', () => {
    fc.assert(
      fc.property(createProfileArbitrary(), profile => {
        const results = evaluateBenefits(profile, release, DATE);

        expect(results.filter(({ amount }) => amount === 0)).toEqual([]);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('lists only questions that can be asked', () => {
    fc.assert(
      fc.property(partialProfileArbitrary, profile => {
        const { isApplicable } = createAnswerResolver(profile);

        const results = evaluateBenefits(profile, release, DATE);

        const missingFields = results.flatMap(result => result.missingFields);
        expect(missingFields.filter(name => !isApplicable(name))).toEqual([]);
      }),
      PROPERTY_OPTIONS
    );
  });
});
