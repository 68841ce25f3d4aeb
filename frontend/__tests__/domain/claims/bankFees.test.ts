import { assessClaim, assessDueClaim, listErrors } from './claimHelpers';

const DATE = '2026-11-01';

const buildInterventions = (count: number, amount: number, date = DATE) => ({
  feeType: 'intervention',
  date,
  amount,
  count,
});
const buildCheque = (rejectedAmount: number, amount: number, details = {}) => ({
  feeType: 'rejected_cheque',
  date: DATE,
  rejectedAmount,
  amount,
  ...details,
});
const buildDebit = (rejectedAmount: number, amount: number, details = {}) => ({
  feeType: 'rejected_payment',
  date: DATE,
  rejectedAmount,
  amount,
  ...details,
});
const buildSeizure = (seizedAmount: number, amount: number) => ({
  feeType: 'administrative_seizure',
  date: DATE,
  seizedAmount,
  amount,
});
const buildEstate = (estateBalance: number, amount: number, date = DATE) => ({
  feeType: 'estate',
  date,
  estateBalance,
  amount,
});
const buildRepeats = (amount: number, ...dates: string[]) => ({
  repeats: dates.map(date => ({ date, amount })),
});

const assessFees = (fees: object[], inputs = {}) =>
  assessClaim('bank_fees', { customerType: 'standard', fees, ...inputs });

const MONTHLY_DEBITS = Array.from({ length: 12 }, (_, index) =>
  buildDebit(60, 20, { date: `2026-${String(index + 1).padStart(2, '0')}-05` })
);
const INACTIVE_FEE = { feeType: 'inactive_account', date: DATE, amount: 45 };

describe('bank fees of a standard customer', () => {
  it.each([
    ['10 interventions of 8', [buildInterventions(10, 8)], 0],
    ['12 interventions of 8', [buildInterventions(12, 8)], 1_600],
    ['3 interventions of 10', [buildInterventions(3, 10)], 600],
    ['12 interventions of 10, claimed once', [buildInterventions(12, 10)], 4_000],
    [
      '6 interventions in each of two months',
      [buildInterventions(6, 8), buildInterventions(6, 8, '2026-10-31')],
      0,
    ],
    [
      '6 interventions twice in one month',
      [buildInterventions(6, 8), buildInterventions(6, 8, '2026-11-30')],
      1_600,
    ],
    ['cheque of 50.00', [buildCheque(50, 50)], 2_000],
    ['cheque of 50.01', [buildCheque(50.01, 50)], 0],
    [
      'cheque with a letter and an intervention',
      [buildCheque(200, 50, { relatedFees: 23 })],
      2_300,
    ],
    [
      'cheque rejected again after 20 days',
      [buildCheque(200, 50, buildRepeats(50, '2026-11-21'))],
      5_000,
    ],
    [
      'cheque rejected again after 30 days',
      [buildCheque(200, 50, buildRepeats(50, '2026-12-01'))],
      5_000,
    ],
    [
      'cheque rejected again after 31 days',
      [buildCheque(200, 50, buildRepeats(50, '2026-12-02'))],
      0,
    ],
    ['direct debit of 9.99', [buildDebit(9.99, 20)], 1_001],
    ['direct debit with an intervention', [buildDebit(60, 20, { relatedFees: 8 })], 800],
    [
      'direct debit rejected three times',
      [buildDebit(60, 20, buildRepeats(20, '2026-11-08', '2026-11-15'))],
      4_000,
    ],
    ['seizure for 300', [buildSeizure(300, 100)], 7_000],
    ['seizure for 2,000', [buildSeizure(2000, 130)], 3_000],
    ['seizure whose excess ends on half a cent', [buildSeizure(333.35, 100)], 6_667],
    ['estate of 20,000', [buildEstate(20_000, 300)], 10_000],
    ['estate of 150,000', [buildEstate(150_000, 1000)], 14_300],
    ['estate under the cap of 2025', [buildEstate(150_000, 1000, '2025-11-13')], 15_000],
    ['estate before any cap', [buildEstate(20_000, 300, '2024-06-01')], 0],
    ['inactive current account', [INACTIVE_FEE], 1_500],
    ['inactive regulated savings', [{ ...INACTIVE_FEE, isRegulatedSavings: true }], 4_500],
    ['fee on its last day to act', [buildInterventions(1, 10, '2022-01-10')], 200],
    [
      'old incident debited in time',
      [{ ...buildInterventions(1, 10, '2022-01-02'), debitDate: '2022-01-20' }],
      200,
    ],
  ])('%s', (_name, fees, amountCents) => {
    expect(assessFees(fees).amountCents).toBe(amountCents);
  });

  it('subtracts what the bank has refunded', () => {
    expect(assessFees([buildInterventions(12, 8)], { refundedFees: 10 }).amountCents).toBe(600);
  });

  it('is time-barred when every fee is older than five years', () => {
    expect(assessFees([buildInterventions(1, 10, '2022-01-09')]).status).toBe('time_barred');
  });

  it('leaves out a time-barred fee and says so', () => {
    const fees = [buildInterventions(1, 10, '2022-01-09'), buildInterventions(1, 11)];

    expect(assessFees(fees)).toMatchObject({
      amountCents: 300,
      notices: [{ code: 'some_fees_time_barred' }],
    });
  });

  it('warns that the estate cap awaits its revaluation', () => {
    const { notices } = assessFees([buildEstate(150_000, 1000, '2027-01-05')]);

    expect(notices).toEqual([{ code: 'estate_cap_outdated' }]);
  });

  it('requests the fragile status after five incidents in a month', () => {
    const inputs = { customerType: 'standard', fees: [buildInterventions(5, 9)] };

    expect(assessDueClaim('bank_fees', inputs).demand.requests).toEqual([
      expect.stringContaining('R312-4-3'),
    ]);
  });
});

describe('bank fees of a protected customer', () => {
  it.each([
    ['fragile', 'monthly cap', [buildInterventions(4, 8), buildDebit(60, 20)], 2_700],
    ['fragile', 'seizure outside the cap', [buildInterventions(3, 8), buildSeizure(500, 50)], 0],
    [
      'fragile',
      'incident letter inside the cap',
      [{ feeType: 'other_incident', date: DATE, amount: 15, count: 2 }],
      500,
    ],
    ['specific_offer', 'reduced cap per operation', [buildInterventions(3, 8)], 1_200],
    ['specific_offer', 'monthly caps', [buildInterventions(6, 4), buildDebit(60, 20)], 2_400],
    ['specific_offer', 'yearly cap', MONTHLY_DEBITS, 4_000],
    ['basic_account', 'reduced caps', [buildInterventions(6, 8)], 2_800],
    ['basic_account', 'no overall cap', MONTHLY_DEBITS, 0],
  ])('%s: %s', (customerType, _name, fees, amountCents) => {
    expect(assessFees(fees, { customerType }).amountCents).toBe(amountCents);
  });
});

describe('bank fee inputs', () => {
  it.each([
    [[], 'fees', 'list_empty'],
    [Array(301).fill(buildInterventions(1, 8)), 'fees', 'list_too_long'],
    [[buildInterventions(0, 8)], 'fees.0.count', 'count_invalid'],
    [[buildInterventions(1, -8)], 'fees.0.amount', 'amount_negative'],
    [[buildInterventions(1, 8, '29/02/2027')], 'fees.0.date', 'date_impossible'],
    [
      [buildDebit(60, 20, buildRepeats(20, '2026-10-31'))],
      'fees.0.repeats.0.date',
      'repeat_before_first_rejection',
    ],
  ])('refuses case %# with an error on its field', (fees, path, code) => {
    expect(listErrors('bank_fees', { customerType: 'standard', fees })).toEqual([{ path, code }]);
  });

  it('ignores the count left by another type of fee', () => {
    expect(assessFees([buildCheque(50, 50, { count: 12 })]).amountCents).toBe(2_000);
  });
});
