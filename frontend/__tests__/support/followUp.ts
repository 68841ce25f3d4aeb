import { EMPTY_PROFILE } from '../../src/domain/profile/registry';

export const buildTenant = (overrides = {}): any => ({
  ...EMPTY_PROFILE,
  birthDate: '1996-05-14',
  residenceStatus: 'french',
  hasPartner: false,
  children: [],
  housingStatus: 'tenant',
  isSharedHousing: false,
  monthlyRent: 550,
  postcode: '69007',
  employment: 'employed',
  monthlyNetIncome: 1100,
  ...overrides,
});

export const runToCompletion = <Result>(steps: Generator<void, Result>): Result => {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};
