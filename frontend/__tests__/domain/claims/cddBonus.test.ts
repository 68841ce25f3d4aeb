import { assessClaim, assessDueClaim, CONTRACT, listErrors } from './claimHelpers';

const buildInputs = (contract: object, employerType = 'private') => ({
  employerType,
  contracts: [{ ...CONTRACT, ...contract }],
});

const assessContract = (contract: object, employerType?: string) =>
  assessClaim('cdd_bonus', buildInputs(contract, employerType));

describe('bonus of a fixed-term contract (Code du travail L1243-8 to L1243-10)', () => {
  it.each([
    ['run to its term', {}, 90_000],
    [
      'reduced rate with a training offer',
      { agreementRatePercent: 6, isTrainingOffered: true },
      54_000,
    ],
    [
      'reduced rate without a training offer',
      { agreementRatePercent: '6 %', paidAmount: 540 },
      36_000,
    ],
    [
      'agreement below the legal minimum',
      { agreementRatePercent: 3, isTrainingOffered: true },
      54_000,
    ],
    ['higher agreement rate', { agreementRatePercent: 12 }, 108_000],
    ['fully paid', { paidAmount: 900 }, 0],
    ['overpaid', { paidAmount: 1000 }, 0],
    ['half a cent', { grossPay: 12_345.65 }, 123_457],
    ['leave indemnity outside the base', { grossPay: 11_100, leaveIndemnity: 1100 }, 100_000],
    ['student job in term time', { contractKind: 'term_time_student_job' }, 90_000],
    [
      'lower-paid permanent contract refused',
      { endReason: 'different_permanent_contract_refused' },
      90_000,
    ],
    ['ended by mutual agreement', { endReason: 'ended_by_agreement' }, 90_000],
    [
      'customary contract with an agreement',
      { contractKind: 'customary', agreementRatePercent: 6 },
      54_000,
    ],
    ['last day to act', { lastPayDate: '2024-01-10' }, 90_000],
  ])('%s', (_name, contract, amountCents) => {
    expect(assessContract(contract).amountCents).toBe(amountCents);
  });

  it.each([
    ['contractKind', 'holiday_student_job'],
    ['contractKind', 'seasonal'],
    ['contractKind', 'customary'],
    ['contractKind', 'subsidised_or_training'],
    ['endReason', 'permanent_contract_followed'],
    ['endReason', 'permanent_contract_refused'],
    ['endReason', 'ended_by_employee'],
    ['endReason', 'serious_misconduct'],
    ['endReason', 'force_majeure'],
    ['endReason', 'ended_during_trial_period'],
  ])('is excluded, with its reason, when %s is %s', (name, value) => {
    expect(assessContract({ [name]: value })).toMatchObject({
      status: 'nothing_owed',
      amountCents: 0,
      reason: { code: `excluded_${value}` },
    });
  });

  it('is time-barred three years and a day after the last pay', () => {
    expect(assessContract({ lastPayDate: '2024-01-09' })).toMatchObject({
      status: 'time_barred',
      amountCents: 0,
    });
  });

  it('refers a public contract to its own scheme before the latest revaluation', () => {
    const assessment = assessClaim('cdd_bonus', { employerType: 'public' }, '2026-06-01');

    expect(assessment).toMatchObject({
      reason: { values: { maxPay: expect.stringContaining('734,03') } },
    });
  });

  it('reports the related leave indemnity outside the amount', () => {
    expect(assessContract({}).notices).toEqual([
      { code: 'related_leave', values: { amount: '90,00\u00a0€' } },
    ]);
  });

  it('loses only the last bonus when a permanent contract follows', () => {
    const followed = { ...CONTRACT, endReason: 'permanent_contract_followed' };
    const contracts = [
      { ...followed, grossPay: 5000 },
      { ...followed, grossPay: 4000, lastPayDate: '2026-06-30' },
    ];

    expect(assessClaim('cdd_bonus', { employerType: 'private', contracts }).amountCents).toBe(
      40_000
    );
  });

  it('contests a receipt signed less than six months ago', () => {
    const inputs = buildInputs({ paidAmount: 540, receiptDate: '2026-12-31' });

    expect(assessDueClaim('cdd_bonus', inputs).demand.requests).toContainEqual(
      expect.stringContaining('L1234-20')
    );
  });

  it('warns of a receipt that has become final', () => {
    const contract = { paidAmount: 540, lastPayDate: '2026-06-30', receiptDate: '2026-07-09' };

    expect(assessContract(contract).notices).toContainEqual({
      code: 'receipt_final',
      values: { monthCount: 6 },
    });
  });

  it('refers the public sector to its own scheme, whatever contract was entered before', () => {
    expect(assessContract({ grossPay: 'abc' }, 'public')).toMatchObject({
      status: 'out_of_scope',
      amountCents: 0,
    });
  });

  it('ignores a training offer left from a removed agreement rate', () => {
    expect(assessContract({ agreementRatePercent: '', isTrainingOffered: true }).amountCents).toBe(
      90_000
    );
  });

  it.each([
    [{ grossPay: -1 }, 'grossPay', 'amount_negative'],
    [{ leaveIndemnity: 9000 }, 'leaveIndemnity', 'leave_exceeds_gross_pay'],
    [{ lastPayDate: '2027-02-01' }, 'lastPayDate', 'date_future'],
    [{ agreementRatePercent: 120 }, 'agreementRatePercent', 'percent_invalid'],
    [{ contractKind: 'unknown' }, 'contractKind', 'choice_required'],
  ])('refuses %j', (contract, name, code) => {
    expect(listErrors('cdd_bonus', buildInputs(contract))).toEqual([
      { path: `contracts.0.${name}`, code },
    ]);
  });
});

describe('bonus of an agency assignment (L1251-32 and L1251-33)', () => {
  it.each([
    [{}, 32_000],
    [{ endReason: 'permanent_contract_refused' }, 32_000],
    [{ contractKind: 'holiday_student_job' }, 32_000],
    [{ agreementRatePercent: 6, isTrainingOffered: true }, 32_000],
    [{ contractKind: 'seasonal', isExcludedByAgreement: false }, 32_000],
    [{ contractKind: 'seasonal', isExcludedByAgreement: true }, 0],
    [{ contractKind: 'agency_permanent_contract' }, 0],
    [{ endReason: 'flexibility_refused' }, 0],
  ])('%j', (contract, amountCents) => {
    expect(assessContract({ grossPay: 3200, ...contract }, 'agency').amountCents).toBe(amountCents);
  });
});
