import { getClaimAnswer } from '../../../src/domain/profile/claimAnswers';
import { EMPTY_PROFILE } from '../../../src/domain/profile/registry';

const getAnswer = (key, answers) => getClaimAnswer(key, { ...EMPTY_PROFILE, ...answers });

it('gives an amount without its unit, ready to paste', () => {
  expect(getAnswer('monthlyNetIncome', { monthlyNetIncome: 1250.5 })).toEqual({
    state: 'answered',
    text: '1250,50',
  });
});

it('counts the claimant, the partner and the children', () => {
  const children = [{ birthMonth: '2020-01', custody: 'full' }];

  expect(getAnswer('householdSize', { hasPartner: true, children })).toEqual({
    state: 'answered',
    text: '3',
  });
});

it('names the missing parts of an address', () => {
  expect(getAnswer('fullAddress', { postcode: '69007' })).toEqual({
    state: 'missing',
    missingFields: ['addressLine', 'city'],
  });
});

it('pitfall 10: ignores the rent of a former tenant', () => {
  expect(getAnswer('monthlyRent', { housingStatus: 'owner', monthlyRent: 550 })).toEqual({
    state: 'inactive',
  });
});

it('never offers an assumed value as an answer', () => {
  expect(getAnswer('referenceTaxIncome', {})).toEqual({
    state: 'missing',
    missingFields: ['referenceTaxIncome'],
  });
});
