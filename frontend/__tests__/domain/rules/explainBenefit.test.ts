import { explainBenefit, listReasons } from '../../../src/domain/rules/explainBenefit';
import { buildProfile, loadRelease, TODAY } from '../../support/rulesets';

const release = loadRelease();
const TENANT = { monthlyNetIncome: 1100, monthlyRent: 550 };

const explain = (code, answers) => explainBenefit(buildProfile(answers), release, TODAY, code);
const listAssumedFields = explanation => explanation.assumptions.map(({ field }) => field);

it('words a matched condition with the user’s value', () => {
  expect(explain('housing_aid', TENANT).conditions[0]).toMatchObject({
    state: 'matched',
    text: 'Vous payez 550\u00a0€ de loyer par mois, hors charges.',
  });
});

it('ends the conditions with the one that failed', () => {
  const { conditions } = explain('housing_aid', { housingStatus: 'owner' });

  expect(conditions.map(({ state }) => state)).toEqual(['failed']);
});

it('shows each step with its unit and period', () => {
  expect(explain('housing_aid', TENANT).steps).toContainEqual({
    name: 'housing_aid_counted_rent',
    label: 'Loyer retenu',
    value: '293,68\u00a0€ par mois',
  });
});

it('lists an assumed field that the benefit read', () => {
  expect(listAssumedFields(explain('housing_aid', TENANT))).toContain('leaseType');
});

it('omits an assumed field that the benefit did not read', () => {
  expect(listAssumedFields(explain('lep', TENANT))).not.toContain('leaseType');
});

it('drops an assumption once the user has answered', () => {
  const explanation = explain('housing_aid', { ...TENANT, leaseType: 'private' });

  expect(listAssumedFields(explanation)).not.toContain('leaseType');
});

it('points the assumption of a steady income at the situations question', () => {
  expect(explain('activity_bonus', TENANT).assumptions).toContainEqual({
    field: 'situations',
    text: 'Vos revenus n’ont pas changé depuis deux ans.',
  });
});

it('reports a parameter that is past its revaluation date', () => {
  const { outdatedParameters } = explain('aspa', {
    birthDate: '1955-03-01',
    employment: 'retired',
    monthlyNetIncome: 700,
  });

  expect(outdatedParameters).toContainEqual(
    expect.objectContaining({ name: 'aspa_annual_maximum_single', from: '2026-01-01' })
  );
});

it('returns null for a code that the release lacks', () => {
  expect(explain('abolished_benefit', TENANT)).toBeNull();
});

it('gives the reason of an unavailable benefit', () => {
  const reasons = listReasons(buildProfile({ postcode: '97400' }), release, TODAY);

  expect(reasons.housing_aid).toContain('outre-mer');
});
