import { listQuestionnaireScreens } from '../../../src/domain/profile/questionnaire';
import { getQuestion } from '../../../src/domain/profile/questions';
import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { explainBenefit, listReasons } from '../../../src/domain/rules/explainBenefit';
import { buildProfile, loadRelease, TODAY } from '../../support/rulesets';

const release = loadRelease();
const NO_INCOME = { employment: 'inactive', monthlyNetIncome: 0 };

const summarize = answers => summarizeResults(buildProfile(answers), release, TODAY);
const getRow = (code, answers) => summarize(answers).rows.find(row => row.code === code);
const explain = (code, answers) => explainBenefit(buildProfile(answers), release, TODAY, code);
const listCodes = rows => rows.map(row => row.code);
const listAskedFields = answers =>
  listQuestionnaireScreens(buildProfile(answers)).flatMap(screen => screen.fields);

describe('flat share', () => {
  const flatmate = { ...NO_INCOME, isSharedHousing: true, monthlyRent: 400 };

  it('asks for the user’s own share of the rent', () => {
    expect(getQuestion('monthlyRent', buildProfile(flatmate)).question).toBe(
      'Votre part du loyer, hors charges'
    );
  });

  it('applies the flat-share ceiling to a household of one', () => {
    expect(explain('housing_aid', flatmate).steps[0].value).toBe('220,26\u00a0€ par mois');
  });

  it('asks for no other income', () => {
    expect(listAskedFields(flatmate)).not.toContain('partnerIncome');
  });
});

describe('net income', () => {
  it.each(['employed', 'student', 'jobseeker', 'retired'])(
    'names the line and the period when %s',
    employment => {
      const { hint } = getQuestion('monthlyNetIncome', buildProfile({ employment }));

      expect(hint).toMatch(/montant net social.*mois dernier|mois dernier.*montant net social/);
    }
  );

  it('counts the net social amount unconverted in the activity bonus', () => {
    expect(explain('activity_bonus', { monthlyNetIncome: 1425 }).steps).toContainEqual(
      expect.objectContaining({
        name: 'activity_bonus_deduction',
        value: '1\u202f425\u00a0€ par mois',
      })
    );
  });

  it('shows the conversion to a taxable income as an assumption', () => {
    expect(explain('lep', {}).assumptions.map(({ field }) => field)).toContain(
      'referenceTaxIncome'
    );
  });
});

describe('shared custody', () => {
  const parent = {
    children: [
      { birthMonth: '2020-07', custody: 'shared' },
      { birthMonth: '2017-07', custody: 'shared' },
    ],
    familyAllowanceRecipient: 'split',
  };

  it('halves split family allowances', () => {
    expect(getRow('family_allowance', parent).amount).toBe(76.12);
  });

  it('counts a child who lives at home in full beside a shared one', () => {
    const children = [parent.children[0], { birthMonth: '2017-07', custody: 'full' }];

    expect(getRow('family_allowance', { ...parent, children }).amount).toBe(114.18);
  });

  it('leaves the back-to-school allowance open until the designated parent is known', () => {
    expect(getRow('ars', parent)).toMatchObject({
      status: 'maybe',
      missingFields: ['isDesignatedParent'],
    });
  });

  it.each([
    [true, 'eligible'],
    [false, 'not_eligible'],
  ])('decides it when isDesignatedParent is %s', (isDesignatedParent, expected) => {
    expect(getRow('ars', { ...parent, isDesignatedParent }).status).toBe(expected);
  });
});

describe('RSA at 22', () => {
  const youth = { ...NO_INCOME, birthDate: '2004-06-15' };
  const withHours = hours => ({ situations: ['young_worker'], workedHoursInLastThreeYears: hours });

  it.each([1607, 3213])('is refused on age after %i hours of work', hours => {
    expect(getRow('rsa', { ...youth, ...withHours(hours) }).failedCondition).toBe('rsa_meets_age');
  });

  it.each([
    ['pregnant', { situations: ['pregnancy'], isPregnant: true }],
    ['a parent', { childrenAges: [4] }],
    ['a long-time worker', withHours(3214)],
  ])('is due when %s', (_name, answers) => {
    expect(getRow('rsa', { ...youth, ...answers }).status).toBe('eligible');
  });
});

describe('activity bonus at 20, earning 800 €', () => {
  it.each([
    ['a student', { employment: 'student' }, 'not_eligible'],
    ['an apprentice', { employment: 'apprentice' }, 'not_eligible'],
    ['an employee who studies', { situations: ['studies'] }, 'not_eligible'],
    ['an employee', {}, 'eligible'],
    ['a student who raises a baby alone', { employment: 'student', childrenAges: [1] }, 'eligible'],
  ])('decides for %s', (_name, answers, expected) => {
    const profile = { birthDate: '2006-06-15', monthlyNetIncome: 800, ...answers };

    expect(getRow('activity_bonus', profile).status).toBe(expected);
  });
});

describe('postcode that spans two zones', () => {
  const tenant = { ...NO_INCOME, postcode: '13330' };

  it('asks for the commune instead of choosing one', () => {
    expect(getRow('housing_aid', tenant)).toMatchObject({
      status: 'maybe',
      missingFields: ['communeCode'],
    });
  });

  it.each([
    ['Pélissanne', 308],
    ['La Barben', 290],
  ])('uses the zone of %s', (name, expected) => {
    const { choices } = getQuestion('communeCode', buildProfile(tenant));
    const communeCode = choices.find(choice => choice.label === name).value;

    expect(getRow('housing_aid', { ...tenant, communeCode }).amount).toBe(expected);
  });

  it('ignores the commune of a previous postcode', () => {
    const row = getRow('housing_aid', { ...tenant, postcode: '77470', communeCode: '13069' });

    expect(row.missingFields).toEqual(['communeCode']);
  });

  it('adds no question for a postcode in one zone', () => {
    expect(listAskedFields({ postcode: '69007' })).not.toContain('communeCode');
  });
});

describe('exclusive benefits', () => {
  const disabled = {
    monthlyNetIncome: 0,
    housingStatus: 'hosted',
    situations: ['disability'],
    disabilityLevel: 'at_least_80',
  };
  const jobseeker = { ...disabled, employment: 'jobseeker', hasWorkedFiveOfLastTenYears: true };

  it('totals the AAH without the ASS or the RSA', () => {
    expect(summarize(jobseeker).monthlyTotal).toBe(1042);
  });

  it('names the AAH as the reason for refusing the ASS', () => {
    expect(listReasons(buildProfile(jobseeker), release, TODAY).ass).toContain('AAH');
  });

  it('does not add the AAH to the minimum pension', () => {
    expect(
      summarize({ ...disabled, employment: 'retired', birthDate: '1955-03-01' }).monthlyTotal
    ).toBe(1044);
  });

  it('does not offer the RSA to someone who receives the AAH', () => {
    expect(getRow('rsa', { ...NO_INCOME, receivedBenefits: ['aah'] }).status).toBe('maybe');
  });
});

describe('residence', () => {
  const recentWorker = {
    residenceStatus: 'work_permit',
    workPermitYears: 2,
    nationalityGroup: 'other',
  };

  it.each([
    ['activity_bonus', { monthlyNetIncome: 1300 }],
    ['rsa', NO_INCOME],
  ])('applies the five-year condition to %s', (code, income) => {
    const getStatus = answers => getRow(code, { ...income, ...answers }).status;

    expect(getStatus(recentWorker)).toBe('not_eligible');
    expect(getStatus({ ...recentWorker, workPermitYears: 5 })).toBe('eligible');
    expect(getStatus({ residenceStatus: 'protected' })).toBe('eligible');
    expect(getStatus({ residenceStatus: 'resident_card' })).toBe('eligible');
    expect(getStatus({ residenceStatus: null })).toBe('maybe');
  });

  it('still computes housing aid', () => {
    expect(getRow('housing_aid', { ...NO_INCOME, ...recentWorker }).amount).toBe(308);
  });
});

describe('income that changed last month from 1,000 € to 400 €', () => {
  const worker = {
    monthlyNetIncome: 400,
    situations: ['income_change'],
    incomeChangeDate: '2026-12-01',
    previousMonthlyIncome: 1000,
    isPreviousIncomeEarned: true,
  };

  it('counts only what remains in the RSA when the rest stopped', () => {
    expect(getRow('rsa', { ...worker, incomeChange: 'stopped' }).amount).toBe(173.49);
  });

  it('counts the reference quarter when the income only fell', () => {
    expect(getRow('rsa', { ...worker, incomeChange: 'changed' }).status).toBe('not_eligible');
  });

  it('counts the new income once it fills the reference quarter', () => {
    const answers = { ...worker, incomeChange: 'changed', incomeChangeDate: '2026-09-01' };

    expect(getRow('rsa', answers).amount).toBe(173.49);
  });
});

describe('answers on an inactive branch', () => {
  it('ignores the rent after a change to owner', () => {
    const owner = { housingStatus: 'owner', monthlyNetIncome: 900 };

    expect(summarize({ ...owner, monthlyRent: 700 })).toEqual(
      summarize({ ...owner, monthlyRent: null })
    );
  });

  it('ignores a former partner’s income', () => {
    expect(
      getRow('rsa', { ...NO_INCOME, partnerEmployment: 'employed', partnerIncome: 3000 }).amount
    ).toBe(573.49);
  });
});

describe('yearly school grant in January', () => {
  const family = { childrenAges: [11, 13], monthlyNetIncome: 900 };

  it('is listed apart from the monthly benefits', () => {
    expect(listCodes(summarize(family).groups.yearly)).toContain('middle_school_grant');
  });

  it('says whom the amount covers and when to claim', () => {
    const { amount, benefit } = getRow('middle_school_grant', family);

    expect(amount).toBe(672);
    expect(benefit.amountNote).toBe('Pour tous vos enfants au collège.');
    expect(benefit.claimWindow).toContain('1er septembre');
  });
});

describe('housing aid already received', () => {
  const summary = summarize({
    monthlyNetIncome: 1100,
    monthlyRent: 550,
    receivedBenefits: ['housing_aid'],
  });

  it('is set apart', () => {
    expect(listCodes(summary.groups.received)).toEqual(['housing_aid']);
  });

  it('leaves only the activity bonus, still lowered by it, to claim', () => {
    expect(summary.monthlyTotal).toBe(207);
  });
});
