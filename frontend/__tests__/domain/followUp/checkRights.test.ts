import { checkRights, isReviewDue } from '../../../src/domain/followUp/checkRights';
import { buildTenant, runToCompletion } from '../../support/followUp';
import { buildRelease, loadRelease, TODAY } from '../../support/rulesets';

const EMPTY_STATE = { snapshot: null, reviewDate: null, updates: [], upcomingRights: [] };
const release = loadRelease();
const youngAdult = buildTenant({
  birthDate: '2002-03-20',
  employment: 'inactive',
  monthlyNetIncome: 0,
});
const parent = buildTenant({
  children: [{ birthMonth: '2022-06', custody: 'full' }],
  monthlyChildSupport: 0,
});

const runCheck = (state, profile, ruleset, date): any =>
  runToCompletion(checkRights(state, profile, ruleset, date));

const buildVersion = (payable, rulesetVersion) =>
  buildRelease({ aid: { payable } }, { rulesetVersion });

const findByCode = (items, code) => items.find(item => item.code === code);

describe('updates', () => {
  const initialState = runCheck(EMPTY_STATE, parent, buildVersion('100.0', 'a'), TODAY);

  it('attributes a new amount to the release', () => {
    const { updates } = runCheck(initialState, parent, buildVersion('120.0', 'b'), '2027-06-01');

    expect(updates).toMatchObject([
      { code: 'aid', cause: 'release', before: { amount: 100 }, after: { amount: 120 } },
    ]);
  });

  it('attributes the RSA to the 25th birthday', () => {
    const state = runCheck(EMPTY_STATE, youngAdult, release, TODAY);

    const { updates } = runCheck(state, youngAdult, release, '2027-03-20');

    expect(findByCode(updates, 'rsa')).toMatchObject({
      cause: 'birthday',
      after: { status: 'eligible' },
    });
  });

  it('attributes a lost benefit to the age of a child', () => {
    const ruleset = buildRelease({ aid: { condition: 'children.exists(child, child.age < 5)' } });
    const state = runCheck(EMPTY_STATE, parent, ruleset, TODAY);

    const { updates } = runCheck(state, parent, ruleset, '2027-06-01');

    expect(updates).toMatchObject([{ cause: 'child_age', after: { status: 'not_eligible' } }]);
  });

  it('reports nothing after an edit of the profile', () => {
    const profile = { ...parent, monthlyNetIncome: 300 };

    const { updates } = runCheck(initialState, profile, buildVersion('120.0', 'b'), TODAY);

    expect(updates).toEqual([]);
  });

  it('keeps an update that was not dismissed', () => {
    const state = runCheck(initialState, parent, buildVersion('120.0', 'b'), TODAY);

    const { updates } = runCheck(state, parent, buildVersion('120.0', 'b'), '2027-01-11');

    expect(updates).toHaveLength(1);
  });

  it('drops an update that a later release reverses', () => {
    const state = runCheck(initialState, parent, buildVersion('120.0', 'b'), TODAY);

    expect(runCheck(state, parent, buildVersion('100.0', 'c'), TODAY).updates).toEqual([]);
  });

  it('does not run again on the same day for a change of name', () => {
    const profile = { ...parent, firstNames: 'Zoé' };

    expect(runCheck(initialState, profile, buildVersion('100.0', 'a'), TODAY)).toBeNull();
  });
});

describe('upcoming rights', () => {
  it.each([
    ['rsa', '2027-03-20', 'birthday', youngAdult],
    ['ars', '2028-01-01', 'child_age', parent],
    [
      'aspa',
      '2027-09-12',
      'birthday',
      buildTenant({ birthDate: '1962-09-12', employment: 'retired', monthlyNetIncome: 500 }),
    ],
  ])('finds that %s opens on %s', (code, date, cause, profile) => {
    const { upcomingRights } = runCheck(EMPTY_STATE, profile, release, TODAY);

    expect(findByCode(upcomingRights, code)).toEqual({ code, date, cause });
  });

  it('finds none when no age matters', () => {
    expect(runCheck(EMPTY_STATE, buildTenant(), release, TODAY).upcomingRights).toEqual([]);
  });
});

it.each([
  ['2027-07-09', false],
  ['2027-07-10', true],
])('on %s, a review of the profile of 10 January is due: %s', (date, expected) => {
  expect(isReviewDue('2027-01-10', date)).toBe(expected);
});
