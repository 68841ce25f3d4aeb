import {
  listMissingContactFields,
  listOfferedForms,
  planForm,
} from '../../../src/domain/forms/planForm';
import { EMPTY_PROFILE } from '../../../src/domain/profile/registry';
import { benefits, forms } from '../../../src/generated/bundledRelease.json';

const planSocialHousing = answers =>
  planForm(forms.cerfa_14069, 'social_housing', {
    ...EMPTY_PROFILE,
    hasPartner: false,
    ...answers,
  });

const getAmounts = plan =>
  Object.fromEntries(
    plan.answers
      .filter(({ kind }) => kind === 'amount')
      .map(({ entry, text }) => [entry.label, text])
  );

describe('income boxes', () => {
  it.each([
    ['employed', { 'Salaire ou revenu d’activité': '950' }],
    ['retired', { Retraite: '950' }],
    ['jobseeker', { 'Allocation chômage': '950' }],
    ['inactive', {}],
  ])('puts the income of a claimant who is %s in its own box', (employment, expectedAmounts) => {
    const plan = planSocialHousing({ employment, monthlyNetIncome: 950.8 });

    expect(getAmounts(plan)).toEqual(expectedAmounts);
  });

  it('separates a wage from the unemployment benefit that it supplements', () => {
    const plan = planSocialHousing({
      employment: 'jobseeker',
      monthlyNetIncome: 700,
      situations: ['other_income'],
      additionalWage: 300,
      additionalUnemploymentBenefit: 0,
    });

    expect(getAmounts(plan)).toEqual({
      'Salaire ou revenu d’activité': '300',
      'Allocation chômage': '700',
    });
  });

  it('writes no partial total while a second wage is unanswered', () => {
    const plan = planSocialHousing({
      employment: 'employed',
      monthlyNetIncome: 700,
      situations: ['other_income'],
    });

    expect(plan.blankFields).toContainEqual({
      label: 'Salaire ou revenu d’activité',
      reason: 'unanswered',
    });
  });

  it('neither writes nor lists the income of a former partner', () => {
    const plan = planSocialHousing({ partnerEmployment: 'employed', partnerIncome: 1500 });

    expect(JSON.stringify(plan)).not.toContain('du conjoint');
  });
});

it('leaves the rent with charges to the user', () => {
  const plan = planSocialHousing({ housingStatus: 'tenant', monthlyRent: 550 });

  expect(getAmounts(plan)).toEqual({});
  expect(plan.blankFields).toContainEqual({
    label: 'Loyer actuel, charges comprises',
    reason: 'manual',
  });
});

it('writes the name of a parent who claims for a child in the parent’s box only', () => {
  const plan = planForm(forms.cerfa_15692, 'aeeh', { ...EMPTY_PROFILE, birthName: 'Roux' });

  expect(plan.answers.flatMap(({ entry }) => entry.fieldNames)).toEqual(['Autorite Parent 1  A']);
});

it('writes composed capitals on a form that asks for capitals', () => {
  const plan = planForm(forms.cerfa_12504, 'css', { ...EMPTY_PROFILE, city: 'e\u0301vry' });

  expect(plan.answers.map(({ text }) => text)).toEqual(['ÉVRY']);
});

it('offers the appeal form after the social housing form', () => {
  const offeredForms = listOfferedForms(benefits.social_housing, forms);

  expect(offeredForms.map(({ id }) => id)).toEqual(['cerfa_14069', 'cerfa_15036']);
});

it('lists the missing parts of the name and address', () => {
  const profile = { ...EMPTY_PROFILE, birthName: 'Roux', postcode: '69007' };

  expect(listMissingContactFields(profile)).toEqual(['firstNames', 'addressLine', 'city']);
});
