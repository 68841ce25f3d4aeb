import { z } from 'zod';

import type { Benefit, Scenario } from '../../content/benefitSchema';
import { EMPTY_PROFILE } from '../../profile/registry';
import { getDefinitions, isSupported, type Ruleset } from '../definitions';
import { evaluateBenefit } from '../evaluateBenefits';
import { Evaluator } from '../evaluator';
import { buildScenarioProfile } from '../scenarios';
import { getCelType } from './checkRules';
import { createError, type ErrorLocation, type ValidationError } from './errorCodes';

/** One cent, with room for binary noise. */
const AMOUNT_TOLERANCE = 0.0101;

type Slot = [path: (string | number)[], name: string | undefined, allowedTypes: string[]];

const listSlots = (benefit: Benefit): Slot[] => [
  ...benefit.conditions.map((name, index): Slot => [['conditions', index], name, ['bool']]),
  ...benefit.steps.map((name, index): Slot => [['steps', index], name, ['double', 'string']]),
  [['amount'], benefit.amount, ['double']],
  [['variant'], benefit.variant, ['string']],
  [['replacesPay', 'lostWhen'], benefit.replacesPay?.lostWhen, ['bool']],
];

/** Checks the names that each benefit gives as its conditions, amount, variant and steps. */
export const checkBenefitRules = (ruleset: Ruleset): ValidationError[] =>
  Object.entries(ruleset.benefits).flatMap(([itemId, benefit]) => {
    const errors = listSlots(benefit).flatMap(([path, name, allowedTypes]) => {
      if (name === undefined || !isSupported(benefit)) return [];
      const location: ErrorLocation = { section: 'benefits', itemId, path };
      const definition = getDefinitions(ruleset).get(name);
      if (!definition) return [createError('unknown_name', location, { name })];
      const actual = getCelType(definition);
      return allowedTypes.includes(actual)
        ? []
        : [createError('type_mismatch', location, { expected: allowedTypes.join(', '), actual })];
    });
    const { estimate, amount } = benefit;
    if ((estimate === 'none') !== (amount === undefined)) {
      const location: ErrorLocation = { section: 'benefits', itemId, path: ['estimate'] };
      errors.push(createError('estimate_mismatch', location, { estimate }));
    }
    return errors;
  });

const matchesExpectation = (expected: string | number, actual: unknown): boolean =>
  typeof expected === 'number' && typeof actual === 'number'
    ? Math.abs(expected - actual) <= AMOUNT_TOLERANCE
    : expected === actual;

const checkScenario = (
  ruleset: Ruleset,
  [code, benefit]: [string, Benefit],
  scenario: Scenario,
  location: ErrorLocation
): ValidationError[] => {
  const reject = (message: string) => [
    createError('invalid_scenario', location, { scenario: scenario.name, message }),
  ];
  const unknownField = Object.keys(scenario.profile).find(
    name => name !== 'childrenAges' && !Object.hasOwn(EMPTY_PROFILE, name)
  );
  if (unknownField) return reject(`unknown profile field ${unknownField}`);

  let evaluator: Evaluator;
  try {
    const profile = buildScenarioProfile(scenario.profile, scenario.date);
    evaluator = new Evaluator(profile, ruleset, scenario.date);
  } catch (error) {
    if (error instanceof z.ZodError) return reject(z.prettifyError(error));
    throw error;
  }

  const result = evaluateBenefit(evaluator, code, benefit);
  if (result.error !== null) return reject(result.error);
  const actualValues = { ...result, amount: result.amount ?? result.potentialAmount ?? 0 };
  for (const property of ['status', 'amount', 'variant'] as const) {
    const expected = scenario.expected[property];
    if (expected !== undefined && !matchesExpectation(expected, actualValues[property])) {
      return [
        createError('scenario_failed', location, {
          scenario: scenario.name,
          property,
          expected,
          actual: actualValues[property] ?? 'null',
          cause: result.failedCondition ?? result.missingFields.join(', '),
        }),
      ];
    }
  }
  return [];
};

export const checkScenarios = (ruleset: Ruleset): ValidationError[] =>
  Object.entries(ruleset.benefits)
    .filter(([, benefit]) => isSupported(benefit))
    .flatMap(entry =>
      entry[1].scenarios.flatMap((scenario, index) =>
        checkScenario(ruleset, entry, scenario, {
          section: 'benefits',
          itemId: entry[0],
          path: ['scenarios', index],
        })
      )
    );
