import {
  computeGain,
  estimateBudget,
  findUncertainty,
  getResources,
} from '../../../src/domain/followUp/estimateBudget';
import {
  applyAnswers,
  computeCurve,
  createWageModel,
  getWageStep,
} from '../../../src/domain/followUp/wageModel';
import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { buildScenarioProfile } from '../../../src/domain/rules/scenarios';
import { buildTenant, runToCompletion } from '../../support/followUp';
import { buildRelease, loadRelease, TODAY } from '../../support/rulesets';

const release = loadRelease();

const createModel = (profile, ruleset = release) =>
  createWageModel(applyAnswers(profile, {}), ruleset, TODAY);

describe('computeCurve', () => {
  it('gives each of its 25 points the wage plus the totals of Results', () => {
    const profile = buildTenant({ monthlyNetIncome: 1130, receivedBenefits: ['activity_bonus'] });

    const points = runToCompletion(computeCurve(createModel(profile), 100));

    expect(points).toHaveLength(25);
    for (const { wage, budget } of points) {
      const summary = summarizeResults({ ...profile, monthlyNetIncome: wage }, release, TODAY);
      expect(getResources(budget)).toBe(wage + summary.monthlyTotal + summary.receivedMonthlyTotal);
    }
  });

  it.each([0, 30, 1130, 5000])('has a point at the current wage of %d', monthlyNetIncome => {
    const model = createModel(buildTenant({ monthlyNetIncome }));

    const points = runToCompletion(computeCurve(model, getWageStep(monthlyNetIncome)));

    expect(points.filter(({ wage }) => wage === monthlyNetIncome)).toHaveLength(1);
  });
});

describe('createWageModel', () => {
  it('keeps part of the allowance of a jobseeker who takes a small wage', () => {
    const model = createModel(buildTenant({ employment: 'jobseeker', monthlyNetIncome: 1000 }));

    const { profile } = model.estimateAtWage(390);

    expect(profile).toMatchObject({ monthlyNetIncome: 655, additionalWage: 390 });
  });

  it('ends the allowance of a jobseeker who takes a full wage', () => {
    const model = createModel(buildTenant({ employment: 'jobseeker', monthlyNetIncome: 1000 }));

    const { profile } = model.estimateAtWage(1600);

    expect(profile).toMatchObject({ employment: 'employed', monthlyNetIncome: 1600 });
  });

  it('adds a wage to a pension', () => {
    const model = createModel(buildTenant({ employment: 'retired', monthlyNetIncome: 900 }));

    expect(model.estimateAtWage(300).income).toBe(1200);
  });

  it('counts the wage of an inactive person as earnings', () => {
    const model = createModel(buildTenant({ employment: 'inactive', monthlyNetIncome: 0 }));

    const { summary } = model.estimateAtWage(900);

    expect(summary.groups.monthly.map(row => row.code)).toContain('activity_bonus');
  });

  it('ends the effects of the RSA at a wage that ends the RSA', () => {
    const profile = buildTenant({ monthlyNetIncome: 0, receivedBenefits: ['rsa'] });

    expect(createModel(profile).estimateAtWage(2400).benefits).toBe(0);
  });
});

describe.each([
  [
    'survivor_pension',
    540,
    {
      situations: ['bereavement'],
      birthDate: '1961-06-15',
      employment: 'retired',
      deceasedRelation: 'spouse',
      deceasedStatus: 'private_retiree',
      receivesSurvivorPension: false,
      deceasedBasicPension: 1000,
      deceasedQuarterCount: 160,
      raisedChildCount: 2,
    },
  ],
  [
    'invalidity_pension',
    1000,
    {
      situations: ['work_incapacity'],
      workIncapacityKind: 'invalidity',
      employment: 'inactive',
      receivesInvalidityPension: false,
      hoursWorkedLastYear: 1600,
      monthlyGrossPay: 2000,
      bestYearsGrossPay: 2000,
      invalidityCategory: 'second',
    },
  ],
])('a received %s', (code, expectedAmount, answers) => {
  const getReceivedTotal = monthlyNetIncome => {
    const profile = buildScenarioProfile(
      { ...answers, monthlyNetIncome, receivedBenefits: [code] },
      TODAY
    );
    return estimateBudget(profile, release, TODAY).summary.receivedMonthlyTotal;
  };

  it('is not added to a declared pension income, which includes it', () => {
    expect(getReceivedTotal(1100)).toBe(0);
  });

  it('is counted when no pension income is declared', () => {
    expect(getReceivedTotal(0)).toBe(expectedAmount);
  });
});

describe('comparing budgets', () => {
  const ruleset = buildRelease({
    aid: { condition: { any: ['monthly_net_income < 1200.0', 'is_on_parents_tax_return'] } },
  });

  it('asks the missing answer when a counted benefit becomes undecided', () => {
    const model = createModel(buildTenant({ isOnParentsTaxReturn: null }), ruleset);

    const uncertainty = findUncertainty([model.estimateAtWage(1100), model.estimateAtWage(1300)]);

    expect(uncertainty.blockingFields).toEqual(['isOnParentsTaxReturn']);
  });

  it('deducts a higher rent from the gain', () => {
    const before = estimateBudget(buildTenant(), ruleset, TODAY);
    const after = estimateBudget(buildTenant({ monthlyRent: 600 }), ruleset, TODAY);

    expect(computeGain(before, after)).toBe(-50);
  });

  it('applies to the baseline only the answers that it lacks', () => {
    const profile = buildTenant({ postcode: null });

    const { baseline } = applyAnswers(profile, { postcode: '69007', monthlyRent: 700 });

    expect(baseline).toMatchObject({ postcode: '69007', monthlyRent: 550 });
  });
});
