import fc from 'fast-check';

import { addToDate } from '../../../src/domain/calendar';
import { sumNumbers } from '../../../src/domain/collections';
import { assessClaim, DEPOSIT_INPUTS, listErrors, TODAY } from './claimHelpers';

const assessDeposit = (inputs: object, date = TODAY) =>
  assessClaim('deposit', { ...DEPOSIT_INPUTS, ...inputs }, date);

const buildRefund = (refundedAmount: number, refundDate: string) => ({
  refundedAmount,
  refundDate,
});

const DIFFERING = { isInventoryMatching: false };

describe('deposit amount (loi 89-462, article 22)', () => {
  it.each([
    ['exactly two months late', {}, 92_000, 'due'],
    ['one day into the third month', { keyReturnDate: '2026-10-09' }, 98_000, 'due'],
    ['differing inventories', DIFFERING, 86_000, 'due'],
    ['on the due date', { keyReturnDate: '2026-12-10' }, 80_000, 'not_yet_due'],
    ['one day late', { keyReturnDate: '2026-12-09' }, 86_000, 'due'],
    ['address not given', { isAddressGiven: false }, 80_000, 'due'],
    ['partial refund', buildRefund(500, '2026-11-01'), 42_000, 'due'],
    ['late full refund', buildRefund(800, '2026-11-25'), 6_000, 'due'],
    ['full refund on the due date', buildRefund(800, '2026-11-10'), 0, 'nothing_owed'],
    ['accepted deductions', { ...DIFFERING, acceptedDeductions: 250 }, 61_000, 'due'],
    ['deductions above the deposit', { ...DIFFERING, acceptedDeductions: 900 }, 0, 'nothing_owed'],
    [
      'lawful provision',
      { provisionAmount: 160, ...buildRefund(640, '2026-11-05') },
      0,
      'nothing_owed',
    ],
    [
      'excessive provision',
      { provisionAmount: 300, ...buildRefund(500, '2026-11-05') },
      26_000,
      'due',
    ],
    [
      'amounts with cents',
      { depositAmount: 543.21, monthlyRent: 543.21, keyReturnDate: '2026-09-10' },
      70_617,
      'due',
    ],
    [
      'the example of sheet F31269',
      { depositAmount: 90, monthlyRent: 120, keyReturnDate: '2026-07-10' },
      15_000,
      'due',
    ],
    ['last day to act', { keyReturnDate: '2023-12-10' }, 296_000, 'due'],
    ['one day past the limitation', { keyReturnDate: '2023-12-09' }, 0, 'time_barred'],
    [
      'overdue settlement of the provision',
      {
        keyReturnDate: '2025-10-10',
        provisionAmount: 160,
        isSettlementOverdue: true,
        finalCharges: 100,
        ...buildRefund(640, '2025-11-05'),
      },
      6_000,
      'due',
    ],
    [
      'provision on flat-rate charges',
      { provisionAmount: 160, isChargesFlatRate: true, ...buildRefund(640, '2026-11-05') },
      28_000,
      'due',
    ],
    ['a flatmate still holds keys', { isSharedLeaseOngoing: true }, 0, 'not_yet_due'],
    ['not a main home', { leaseType: 'not_main_home' }, 80_000, 'out_of_scope'],
    ['keys returned before the law existed', { keyReturnDate: '1985-01-01' }, 0, 'time_barred'],
  ])('%s', (_name, inputs, amountCents, status) => {
    expect(assessDeposit(inputs)).toMatchObject({ amountCents, status });
  });

  it.each([
    ['2026-10-31', '2027-01-31', 92_000, 'due'],
    ['2027-01-31', '2027-02-28', 80_000, 'not_yet_due'],
    ['2027-01-31', '2027-03-01', 86_000, 'due'],
    ['2028-01-31', '2028-02-29', 80_000, 'not_yet_due'],
    ['2027-02-28', '2027-05-31', 98_000, 'due'],
  ])('counts months from keys on %s to %s', (keyReturnDate, date, amountCents, status) => {
    expect(assessDeposit({ keyReturnDate }, date)).toMatchObject({ amountCents, status });
  });

  it('warns of a deposit above the cap without reducing the claim', () => {
    expect(assessDeposit({ leaseType: 'unfurnished' })).toMatchObject({
      amountCents: 92_000,
      notices: [{ code: 'deposit_above_cap', values: { monthCount: 1 } }],
    });
  });

  it('has lines that add up to the amount', () => {
    const euros = fc.integer({ min: 1, max: 300_000 }).map(cents => cents / 100);
    const inputs = fc.record({
      depositAmount: euros,
      monthlyRent: euros,
      acceptedDeductions: euros,
      refundedAmount: euros,
      provisionAmount: euros,
      isSettlementOverdue: fc.boolean(),
      keyReturnDate: fc.nat(1_300).map(days => addToDate(TODAY, { days: -days })),
    });

    fc.assert(
      fc.property(inputs, values => {
        const { lines, amountCents } = assessDeposit({ ...values, refundDate: TODAY });
        return (
          Number.isInteger(amountCents) && sumNumbers(lines.map(line => line.cents)) === amountCents
        );
      }),
      { seed: 1 }
    );
  });
});

describe('deposit inputs', () => {
  it.each([
    [{ keyReturnDate: '31/06/2026' }, 'keyReturnDate', 'date_impossible'],
    [{ keyReturnDate: '2026-02-29' }, 'keyReturnDate', 'date_impossible'],
    [{ keyReturnDate: '2027-01-11' }, 'keyReturnDate', 'date_future'],
    [buildRefund(100, '2026-10-09'), 'refundDate', 'refund_before_key_return'],
    [buildRefund(100, '2027-01-11'), 'refundDate', 'date_future'],
    [{ refundedAmount: 100 }, 'refundDate', 'date_empty'],
    [
      { provisionAmount: 300, isSettlementOverdue: true, provisionRefunded: 300 },
      'provisionRefunded',
      'refund_above_provision_cap',
    ],
    [{ depositAmount: -1 }, 'depositAmount', 'amount_negative'],
    [{ acceptedDeductions: '-50' }, 'acceptedDeductions', 'amount_negative'],
    [{ depositAmount: [800] }, 'depositAmount', 'amount_invalid'],
    [{ monthlyRent: 0 }, 'monthlyRent', 'amount_zero'],
    [{ isInventoryMatching: 'false' }, 'isInventoryMatching', 'choice_required'],
  ])('refuses %j', (inputs, path, code) => {
    expect(listErrors('deposit', { ...DEPOSIT_INPUTS, ...inputs })).toEqual([{ path, code }]);
  });

  it('reads amounts and dates as people type them', () => {
    const inputs = { depositAmount: '1 250,50 €', keyReturnDate: '10 octobre 2026' };

    expect(assessDeposit(inputs).amountCents).toBe(137_050);
  });

  it('ignores the refund date once the refund is cleared', () => {
    expect(assessDeposit({ refundedAmount: '', refundDate: '31/06' }).amountCents).toBe(92_000);
  });
});
