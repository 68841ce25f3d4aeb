import { findRegime, listNoticeKinds, REGIMES } from '../../../src/domain/agency/notice';
import { findMaxInstalmentCount, listTimeLimits } from '../../../src/domain/agency/timeLimits';
import { getReply, planInstalments, writeReply } from '../../../src/domain/agency/writeReply';
import { parsePastDate } from '../../../src/domain/text/parseDate';
import { buildTenant } from '../../support/followUp';
import { loadRelease, TODAY } from '../../support/rulesets';

const { parameters } = loadRelease();

const buildNotice = (overrides = {}): any => ({
  regime: 'family',
  kind: 'overpayment',
  receivedDate: '2026-12-31',
  amount: null,
  printedDeadline: null,
  ...overrides,
});

const buildCase = (notice = {}, overrides = {}) => ({
  notice: buildNotice(notice),
  amountText: '1 250,50',
  monthlyPaymentText: '120',
  replies: {},
  ...overrides,
});

const listDueDates = notice =>
  listTimeLimits(buildNotice(notice), parameters, TODAY).map(limit => [limit.kind, limit.dueDate]);

describe('listTimeLimits', () => {
  it.each([
    ['family', 'overpayment', { rectification: '2027-01-20', appeal: '2027-02-28' }],
    ['housing_aid', 'overpayment', { rectification: '2027-01-20', appeal: '2027-02-28' }],
    ['rsa', 'overpayment', { appeal: '2027-02-28' }],
    ['france_travail', 'overpayment', { response: '2027-01-31', appeal: '2027-02-28' }],
    ['crous', 'decision', { appeal: '2027-02-28' }],
    ['cpam', 'formal_notice', { response: '2027-01-31' }],
    ['housing_aid', 'enforcement_order', { opposition: '2027-01-15' }],
  ])('dates the limits of a %s %s received on 31 December', (regime, kind, expected) => {
    expect(listDueDates({ regime, kind })).toEqual(Object.entries(expected));
  });

  it('sorts the printed deadline among the legal ones', () => {
    expect(listDueDates({ printedDeadline: '2027-02-01' })[1]).toEqual(['printed', '2027-02-01']);
  });

  it.each(REGIMES)('has a sourced limit for every notice of %s', regime => {
    for (const kind of listNoticeKinds(regime)) {
      const [limit] = listTimeLimits(buildNotice({ regime, kind }), parameters, TODAY);

      expect(limit?.source?.url).toMatch(/^https:/);
    }
  });
});

describe('replies', () => {
  it.each([
    ['rsa', 'appeal', 'Président du conseil départemental'],
    ['rsa', 'remission', 'Commission de recours amiable de la Caf'],
    ['housing_aid', 'appeal', 'Commission de recours amiable de la Caf'],
    ['housing_aid', 'remission', 'Direction de la Caf'],
    ['crous', 'appeal', 'Recteur d’académie'],
    ['cpam', 'opposition', 'Greffe du tribunal'],
  ] as const)('addresses the %s %s to the body that decides', (regime, kind, expected) => {
    expect(getReply(buildCase({ regime }), kind).draft.recipient.name).toBe(expected);
  });

  it.each([
    ['rsa', 'overpayment', 'appeal', 'L. 262-47'],
    [
      'rsa',
      'overpayment',
      'remission',
      'suspend le recouvrement, en application de l’article L. 262-46',
    ],
    [
      'activity_bonus',
      'overpayment',
      'appeal',
      'suspend le recouvrement, en application de l’article L. 845-3',
    ],
    ['housing_aid', 'decision', 'appeal', 'R. 825-1'],
    ['family', 'decision', 'appeal', 'revenir sur cette décision'],
    ['family', 'overpayment', 'remission', 'sans renoncer à mon droit de contester'],
    ['cpam', 'enforcement_order', 'opposition', 'R. 133-3'],
    ['france_travail', 'overpayment', 'appeal', 'R. 5426-19'],
    ['france_travail', 'enforcement_order', 'opposition', 'délivrée par France Travail'],
  ] as const)('answers a %s %s by %s stating « %s »', (regime, kind, replyKind, text) => {
    const { body } = writeReply(buildCase({ regime, kind }), replyKind, buildTenant());

    expect(body).toContain(text);
  });

  it('limits the instalments of a housing aid debt', () => {
    expect(findMaxInstalmentCount(buildNotice({ regime: 'housing_aid' }), parameters, TODAY)).toBe(
      12
    );
  });

  it('plans instalments that add up to the debt', () => {
    expect(planInstalments(buildCase())).toEqual({ count: 11, payment: 120, lastPayment: 50.5 });
  });

  it('plans no instalments for a payment of zero', () => {
    expect(planInstalments(buildCase({}, { monthlyPaymentText: '0' }))).toBeNull();
  });

  it('does not acknowledge the debt in an appeal', () => {
    const { body } = writeReply(buildCase(), 'appeal', buildTenant());

    expect(body).toContain('sans reconnaître la dette');
  });

  it('leaves a rent that no longer applies out of a request for remission', () => {
    const { body } = writeReply(buildCase(), 'remission', buildTenant({ housingStatus: 'hosted' }));

    expect(body).not.toContain('loyer');
  });
});

it('refuses a receipt date in the future', () => {
  expect(parsePastDate('11/01/2027', TODAY)).toEqual({ isValid: false, error: 'date_future' });
});

it.each([
  ['cpam', 'benefit_overpayment', 'cpam'],
  ['caf', 'rsa', 'rsa'],
  ['caf', 'benefit_overpayment', null],
])('maps sender %s and sheet %s to regime %s', (sender, sheetId, expected) => {
  expect(findRegime(sender, sheetId)).toBe(expected);
});
