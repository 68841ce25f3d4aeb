import fc from 'fast-check';

import { EMPTY_PROFILE, FIELD_NAMES, getField } from '../../../src/domain/profile/registry';
import { getActiveProfile } from '../../../src/domain/profile/resolveAnswers';
import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { evaluateBenefits } from '../../../src/domain/rules/evaluateBenefits';
import { listReasons } from '../../../src/domain/rules/explainBenefit';
import { loadRelease, TODAY } from '../../support/rulesets';

const release = loadRelease();
const OPTIONS = { seed: 2027, numRuns: 300 };
const REQUIRED_FIELDS = FIELD_NAMES.filter(name => getField(name).kind === 'required');

const createDateArbitrary = (min, max) =>
  fc
    .integer({ min: Date.parse(min), max: Date.parse(max) })
    .map(time => new Date(time).toISOString().slice(0, 10));

const childArbitrary = fc.record({
  birthMonth: createDateArbitrary('2001-01-01', TODAY).map(date => date.slice(0, 7)),
  custody: fc.constantFrom('full', 'full', 'shared'),
});

const createAnswerArbitrary = field => {
  switch (field.type) {
    case 'boolean':
      return fc.boolean();
    case 'amount':
      return fc.oneof(
        fc.constant(0),
        fc.nat(1500),
        fc.nat(field.unit === 'eur_month' ? 5000 : 90_000)
      );
    case 'integer':
      return fc.integer({ min: field.min ?? 0, max: field.max });
    case 'date':
      return field.range === 'birth'
        ? createDateArbitrary('1935-01-01', '2011-01-01')
        : createDateArbitrary('2024-01-01', field.range === 'past' ? TODAY : '2027-12-31');
    case 'choice':
      return fc.constantFrom(...Object.keys(field.options));
    case 'multi_choice':
      return fc.shuffledSubarray(Object.keys(field.options), {
        maxLength: Math.min(5, Object.keys(field.options).length),
      });
    case 'benefits':
      return fc.shuffledSubarray(Object.keys(release.benefits), { maxLength: 3 });
    case 'children':
      return fc.oneof(fc.constant([]), fc.array(childArbitrary, { maxLength: 9 }));
    case 'postcode':
      return fc.constantFrom('75011', '69007', '23000', '13330');
    case 'commune':
      return fc.constantFrom('13069', '13009');
    default:
      return fc.constant('texte');
  }
};

const profileArbitrary = fc.record<any>(
  Object.fromEntries(FIELD_NAMES.map(name => [name, createAnswerArbitrary(getField(name))]))
);

/** A random profile, and the same one without some of its required answers. */
const profilePairArbitrary = fc
  .tuple(profileArbitrary, fc.shuffledSubarray(REQUIRED_FIELDS, { minLength: 1, maxLength: 12 }))
  .map(([profile, names]) => [
    profile,
    { ...profile, ...Object.fromEntries(names.map(name => [name, null])) },
  ]);

const evaluate = profile => evaluateBenefits(profile, release, TODAY);

it('never meets a faulty rule, a negative amount or NaN', () => {
  fc.assert(
    fc.property(profilePairArbitrary, profiles => {
      const results = profiles.flatMap(evaluate);

      expect(
        results.filter(({ error, amount }) => error !== null || !((amount ?? 0) >= 0))
      ).toEqual([]);
    }),
    OPTIONS
  );
});

it('gives the same result or maybe when required answers are removed', () => {
  fc.assert(
    fc.property(profilePairArbitrary, ([profile, partialProfile]) => {
      const results = evaluate(profile);

      const changedResults = evaluate(partialProfile).filter(
        ({ status, amount }, index) =>
          status !== 'maybe' &&
          (status !== results[index].status || amount !== results[index].amount)
      );

      expect(changedResults).toEqual([]);
    }),
    OPTIONS
  );
});

it('gives the same results without the answers of inactive branches', () => {
  fc.assert(
    fc.property(profileArbitrary, profile => {
      expect(evaluate(getActiveProfile(profile))).toEqual(evaluate(profile));
    }),
    { ...OPTIONS, numRuns: 100 }
  );
});

it('explains every result that is neither eligible nor waiting for an answer', () => {
  fc.assert(
    fc.property(profilePairArbitrary, ([, profile]) => {
      const reasons = listReasons(profile, release, TODAY);

      const unexplainedResults = evaluate(profile).filter(
        ({ code, status, missingFields }) =>
          status !== 'eligible' && missingFields.length === 0 && !reasons[code]
      );

      expect(unexplainedResults).toEqual([]);
    }),
    { ...OPTIONS, numRuns: 100 }
  );
});

it('shows no amount overseas for the benefits whose scales differ there', () => {
  const codes = ['housing_aid', 'rsa', 'activity_bonus', 'family_allowance', 'css', 'lep'];

  fc.assert(
    fc.property(profileArbitrary, profile => {
      const results = evaluate({ ...profile, postcode: '97400' });

      expect(
        results.filter(({ code, status }) => codes.includes(code) && status === 'eligible')
      ).toEqual([]);
    }),
    { ...OPTIONS, numRuns: 100 }
  );
});

it('totals nothing for an empty profile', () => {
  expect(summarizeResults(EMPTY_PROFILE, release, TODAY)).toMatchObject({
    monthlyTotal: 0,
    claimableCount: 0,
  });
});
