import { getNumberParameter } from '../content/parameters';
import type { FieldName, Profile } from '../profile/registry';
import { createAnswerResolver, getActiveProfile } from '../profile/resolveAnswers';
import type { Ruleset } from '../rules/definitions';
import { evaluateBenefit } from '../rules/evaluateBenefits';
import { Evaluator } from '../rules/evaluator';
import { type Budget, estimateBudget } from './estimateBudget';

/** What taking a wage does to the income that the user has today. */
export type WageEffect = 'changes_wage' | 'starts_job' | 'adds_to_pension' | 'reduces_allowance';

export interface WageModel {
  currentWage: number;
  effect: WageEffect;
  estimateAtWage: (wage: number) => Budget;
}

export const CURVE_POINT_COUNT = 25;
const WAGE_STEP_UNIT = 50;
const MIN_WAGE_STEP = 100;
/** Keeps the highest wage of interest away from the right edge of the chart. */
const CURVE_HEADROOM = 1.1;

const evaluateCode = (evaluator: Evaluator, ruleset: Ruleset, code: string) => {
  const benefit = ruleset.benefits[code];
  return benefit && evaluateBenefit(evaluator, code, benefit);
};

/** Lists the benefits declared as received that the rules do not refuse to `profile`. */
const listUpheldCodes = (profile: Profile, codes: string[], ruleset: Ruleset, date: string) => {
  const evaluator = new Evaluator(profile, ruleset, date);
  return codes.filter(code => evaluateCode(evaluator, ruleset, code)?.status !== 'not_eligible');
};

const addSecondaryWage = (profile: Profile, wage: number): Profile => {
  const active = getActiveProfile(profile);
  return {
    ...profile,
    situations: [...new Set([...(profile.situations ?? []), 'other_income' as const])],
    additionalWage: wage,
    additionalUnemploymentBenefit: active.additionalUnemploymentBenefit ?? 0,
    additionalPension: active.additionalPension ?? 0,
    monthlyPropertyIncome: active.monthlyPropertyIncome ?? 0,
  };
};

const startJob = (profile: Profile, wage: number): Profile => ({
  ...profile,
  employment: 'employed',
  monthlyNetIncome: wage,
  additionalWage: 0,
});

/** `monthlyNetIncome` is a wage, a pension or an unemployment allowance, by `employment`. */
const selectWageRule = (profile: Profile, ruleset: Ruleset, date: string) => {
  const { employment } = profile;
  const mainIncome = profile.monthlyNetIncome ?? 0;
  const secondaryWage = getActiveProfile(profile).additionalWage ?? 0;
  const createRule = (
    effect: WageEffect,
    currentWage: number,
    apply: (wage: number) => Profile
  ) => ({
    effect,
    currentWage,
    apply,
  });

  if (employment === 'retired' || (employment === 'inactive' && mainIncome > 0)) {
    return createRule('adds_to_pension', secondaryWage, wage => addSecondaryWage(profile, wage));
  }
  if (employment !== 'jobseeker' && employment !== 'inactive') {
    return createRule('changes_wage', mainIncome, wage => ({ ...profile, monthlyNetIncome: wage }));
  }

  // A jobseeker who has yet to claim the allowance would keep part of it too.
  const evaluator = new Evaluator(profile, ruleset, date);
  const allowance = mainIncome || evaluateCode(evaluator, ruleset, 'unemployment_benefit')?.amount;
  if (!allowance) {
    return createRule('starts_job', secondaryWage, wage => startJob(profile, wage));
  }

  const deductionRate =
    getNumberParameter(ruleset.parameters, 'unemployment_work_deduction_rate', date) *
    getNumberParameter(ruleset.parameters, 'net_to_gross_pay_ratio', date);
  return createRule('reduces_allowance', secondaryWage, wage => {
    const remainder = Math.round(allowance - deductionRate * (wage - secondaryWage));
    return remainder > 0
      ? addSecondaryWage({ ...profile, monthlyNetIncome: remainder }, wage)
      : startJob(profile, wage);
  });
};

/**
 * Splits hypothetical `answers` into the two sides of a comparison. An answer that the profile
 * lacks fills a gap and changes nothing, so it applies to both.
 */
export const applyAnswers = (profile: Profile, answers: Partial<Profile>) => {
  const { resolveAnswer } = createAnswerResolver(profile);
  const gapAnswers = Object.entries(answers).filter(
    ([name]) => resolveAnswer(name as FieldName).state === 'missing'
  );
  const baseline: Profile = { ...profile, ...Object.fromEntries(gapAnswers) };
  return { baseline, household: { ...profile, ...answers } };
};

export const createWageModel = (
  { baseline, household }: ReturnType<typeof applyAnswers>,
  ruleset: Ruleset,
  date: string
): WageModel => {
  const { effect, currentWage, apply } = selectWageRule(household, ruleset, date);
  const receivedCodes = baseline.receivedBenefits ?? [];
  const upheldCodes = listUpheldCodes(baseline, receivedCodes, ruleset, date);

  // Receiving the RSA raises other benefits, which must stop when the change ends it.
  const dropLostBenefits = (profile: Profile): Profile => {
    const keptCodes = listUpheldCodes(profile, upheldCodes, ruleset, date);
    const isKept = (code: string) => keptCodes.includes(code) || !upheldCodes.includes(code);
    return keptCodes.length === upheldCodes.length
      ? profile
      : { ...profile, receivedBenefits: receivedCodes.filter(isKept) };
  };

  return {
    effect,
    currentWage,
    estimateAtWage: wage =>
      estimateBudget(
        dropLostBenefits(wage === currentWage ? household : apply(wage)),
        ruleset,
        date
      ),
  };
};

export interface CurvePoint {
  wage: number;
  budget: Budget;
}

/** Returns the wage between two points of a curve that must reach `highestWage`. */
export const getWageStep = (highestWage: number): number => {
  const step = (highestWage * CURVE_HEADROOM) / (CURVE_POINT_COUNT - 1);
  return Math.max(MIN_WAGE_STEP, Math.ceil(step / WAGE_STEP_UNIT) * WAGE_STEP_UNIT);
};

/** Yields after each point. The current wage replaces the nearest inner point. */
export function* computeCurve(model: WageModel, wageStep: number): Generator<void, CurvePoint[]> {
  const { currentWage } = model;
  const currentIndex = currentWage === 0 ? 0 : Math.max(1, Math.round(currentWage / wageStep));
  const points: CurvePoint[] = [];
  for (let index = 0; index < CURVE_POINT_COUNT; index++) {
    const wage = index === currentIndex ? currentWage : index * wageStep;
    points.push({ wage, budget: model.estimateAtWage(wage) });
    yield;
  }
  return points;
}
