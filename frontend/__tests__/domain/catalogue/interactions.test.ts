import { findRow, summarizeAnswers } from './catalogueHelpers';

const JOB_LOSS = {
  situations: ['job_loss'],
  housingStatus: 'hosted',
  employment: 'jobseeker',
  monthlyNetIncome: 0,
  hasWorkedFiveOfLastTenYears: false,
  jobLossReason: 'involuntary',
  jobLossDate: '2026-12-31',
  recentWorkMonths: 24,
  monthsBetweenContracts: 0,
  monthlyGrossPay: 2190,
  weeklyWorkHours: 35,
};

const CHILDMINDER = {
  situations: ['childcare'],
  childrenAges: [1],
  monthlyNetIncome: 700,
  childcareMode: 'childminder',
  childcareMonthlyCost: 485,
  childcareMonthlyHours: 100,
};

describe('the monthly total', () => {
  it('drops the RSA that the unemployment benefit replaces, and says so', () => {
    const summary = summarizeAnswers(JOB_LOSS);

    expect(summary.monthlyTotal).toBe(1203);
    expect(summary.totalAdjustments).toMatchObject([
      { benefitCode: 'rsa', causeCode: 'unemployment_benefit', amount: 573 },
    ]);
  });

  it('stays at the RSA when the unemployment benefit is lower', () => {
    const summary = summarizeAnswers({ ...JOB_LOSS, monthlyGrossPay: 500, weeklyWorkHours: 9 });

    expect(summary.monthlyTotal).toBe(573);
  });

  it('omits the unemployment benefit while the wage is still paid', () => {
    const summary = summarizeAnswers({
      ...JOB_LOSS,
      employment: 'fixed_term',
      monthlyNetIncome: 2500,
      jobLossDate: '2027-02-28',
    });

    expect(summary.groups.monthlyUncounted.map(row => row.code)).toEqual(['unemployment_benefit']);
    expect(summary.monthlyTotal).toBe(0);
  });

  it('counts training pay instead of the ASS that it suspends', () => {
    const summary = summarizeAnswers({
      situations: ['return_to_work'],
      housingStatus: 'hosted',
      employment: 'jobseeker',
      monthlyNetIncome: 0,
      hasWorkedFiveOfLastTenYears: true,
      returnToWorkStep: 'approved_training',
      newActivityWeeklyHours: 35,
    });

    expect(summary.monthlyTotal).toBe(776);
  });

  it('adds the carer’s allowance to the RSA, which disregards it', () => {
    const summary = summarizeAnswers({
      situations: ['caregiving'],
      housingStatus: 'hosted',
      monthlyNetIncome: 0,
      isCaredPersonRecognised: true,
      caregivingDays: 22,
    });

    expect(summary.monthlyTotal).toBe(2039);
  });

  it('is the same whether or not an unpaid jobseeker ticks the job loss', () => {
    const answers = {
      ...JOB_LOSS,
      housingStatus: 'tenant',
      hasExhaustedUnemploymentBenefit: false,
    };

    const summary = summarizeAnswers({ ...answers, situations: [] });

    expect(summary.monthlyTotal).toBe(summarizeAnswers(answers).monthlyTotal);
  });

  it('omits a benefit that only has a maximum', () => {
    const summary = summarizeAnswers({
      situations: ['loss_of_autonomy'],
      birthDate: '1944-06-15',
      housingStatus: 'owner',
      employment: 'retired',
      girLevel: 'gir_3',
    });

    expect(findRow(summary, 'apa').amount).toBe(1215.99);
    expect(summary.monthlyTotal).toBe(0);
  });
});

describe('benefits that read each other', () => {
  it('computes the RSA from declared income only', () => {
    const summary = summarizeAnswers(JOB_LOSS);

    expect(findRow(summary, 'rsa').amount).toBe(573.49);
  });

  it('leaves the Christmas bonus open when the unemployment benefit may end the RSA', () => {
    const summary = summarizeAnswers(JOB_LOSS);

    expect(findRow(summary, 'christmas_bonus').status).toBe('maybe');
  });

  it('deducts the childcare supplement from the expenses of the tax credit', () => {
    const summary = summarizeAnswers(CHILDMINDER);

    // Half of 12 × (485 − 434.18).
    expect(findRow(summary, 'childcare_tax_credit').amount).toBeCloseTo(304.92, 1);
  });

  it('refuses the childcare supplement during a full parental leave', () => {
    const summary = summarizeAnswers({
      ...CHILDMINDER,
      situations: ['childcare', 'parental_leave'],
      parentalLeaveWorkPercent: 0,
    });

    expect(findRow(summary, 'childcare_direct_employment').status).toBe('not_eligible');
  });

  it('counts a future invalidity pension in the resources of its supplement', () => {
    const summary = summarizeAnswers({
      situations: ['work_incapacity'],
      employment: 'inactive',
      monthlyNetIncome: 0,
      workIncapacityKind: 'invalidity',
      receivesInvalidityPension: false,
      invalidityCategory: 'second',
      hoursWorkedLastYear: 1600,
      bestYearsGrossPay: 1400,
    });

    expect(findRow(summary, 'asi').amount).toBe(222.17);
  });
});
