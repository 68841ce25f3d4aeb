import type { Benefit } from '../content/benefitSchema';
import type { Source } from '../content/commonSchema';
import { findValueInForce, isAwaitingRevaluation } from '../content/parameters';
import { type FieldName, getField, type Profile } from '../profile/registry';
import { describeDefinition, isSupported, type Ruleset } from './definitions';
import { type BenefitResult, evaluateBenefit } from './evaluateBenefits';
import { Evaluator } from './evaluator';
import { formatQuantity } from './formatValue';
import { findPrintableValue, renderTemplate } from './placeholders';

export interface ConditionLine {
  name: string;
  state: 'matched' | 'failed' | 'unknown';
  text: string;
}

export interface CalculationStep {
  name: string;
  label: string;
  /** Formatted with its unit, such as « 293,68 € par mois ». */
  value: string;
}

export interface Assumption {
  /** The question that changes it. */
  field: FieldName;
  text: string;
}

export interface OutdatedParameter {
  name: string;
  label: string;
  /** Start date of the value that was used. */
  from: string;
  source: Source;
}

export interface BenefitExplanation {
  result: BenefitResult;
  /** In order, up to the first failed one. A matched condition without a message is omitted. */
  conditions: ConditionLine[];
  /** Empty unless eligible. A step worth zero is omitted. */
  steps: CalculationStep[];
  assumptions: Assumption[];
  /** Parameters that were read and are past their expected revaluation. */
  outdatedParameters: OutdatedParameter[];
  /** The benefit's `notes`, with their placeholders replaced. */
  notes: string[];
}

const renderMessage = (template: string, evaluator: Evaluator): string | null => {
  const { text, isComplete } = renderTemplate(template, evaluator);
  return isComplete ? text : null;
};

const describeCondition = (evaluator: Evaluator, name: string): ConditionLine | null => {
  const definition = evaluator.definitions.get(name);
  const value = evaluator.values.get(name);
  if (definition?.kind !== 'rule' || value === undefined) return null;

  const { label, matchedMessage, failedMessage } = definition.rule;
  if (value === true) {
    if (matchedMessage === undefined) return null;
    return { name, state: 'matched', text: renderMessage(matchedMessage, evaluator) ?? label };
  }
  if (value !== false) return { name, state: 'unknown', text: label };
  const message = failedMessage && renderMessage(failedMessage, evaluator);
  return { name, state: 'failed', text: message ?? `Condition non remplie\u00a0: ${label}` };
};

const describeConditions = (evaluator: Evaluator, benefit: Benefit, result: BenefitResult) => {
  const failedIndex = benefit.conditions.indexOf(result.failedCondition ?? '');
  return benefit.conditions
    .slice(0, failedIndex === -1 ? undefined : failedIndex + 1)
    .flatMap(name => describeCondition(evaluator, name) ?? []);
};

const describeStep = (evaluator: Evaluator, name: string): CalculationStep[] => {
  const definition = evaluator.definitions.get(name);
  const value = findPrintableValue(evaluator, name);
  if (!definition || !value) return [];
  const { label, unit } = describeDefinition(definition);
  const text = typeof value === 'number' ? formatQuantity(value, unit) : value;
  return [{ name, label, value: text }];
};

const listAssumptions = (evaluator: Evaluator, readNames: string[]): Assumption[] => {
  const fieldsByText = new Map<string, FieldName>();
  for (const name of readNames) {
    const definition = evaluator.definitions.get(name);
    const fieldName = definition?.kind === 'input' ? definition.input.field : undefined;
    if (fieldName === undefined) continue;

    const field = getField(fieldName);
    const { state } = evaluator.answers.resolveAnswer(fieldName);
    if (state === 'assumed' && field.kind === 'assumed') {
      fieldsByText.set(field.assumption, fieldName);
    } else if (state === 'inactive' && field.inactiveAssumption !== undefined) {
      fieldsByText.set(field.inactiveAssumption, 'situations');
    }
  }
  return [...fieldsByText].map(([text, field]) => ({ field, text }));
};

const listOutdatedParameters = (ruleset: Ruleset, readNames: string[], date: string) =>
  readNames.flatMap((name): OutdatedParameter[] => {
    const parameter = ruleset.parameters[name];
    if (!parameter || !isAwaitingRevaluation(parameter, date)) return [];
    const from = findValueInForce(parameter, date)?.from ?? date;
    return [{ name, label: parameter.label, from, source: parameter.source }];
  });

/** Explains one benefit for its detail screen. Returns null if `ruleset` has no such `code`. */
export const explainBenefit = (
  profile: Profile,
  ruleset: Ruleset,
  date: string,
  code: string
): BenefitExplanation | null => {
  const benefit = ruleset.benefits[code];
  if (benefit === undefined) return null;

  // A new evaluator, so that its values are exactly those that this benefit reads.
  const evaluator = new Evaluator(profile, ruleset, date);
  const result = evaluateBenefit(evaluator, code, benefit);
  const readNames = [...evaluator.values.keys()];
  const stepNames = result.status === 'eligible' ? benefit.steps : [];
  return {
    result,
    conditions: isSupported(benefit) ? describeConditions(evaluator, benefit, result) : [],
    steps: stepNames.flatMap(name => describeStep(evaluator, name)),
    assumptions: listAssumptions(evaluator, readNames),
    outdatedParameters: listOutdatedParameters(ruleset, readNames, date),
    notes: benefit.notes.flatMap(note => renderMessage(note, evaluator) ?? []),
  };
};

/** Maps the code of each refused, unavailable or undecided benefit to its reason, in French. */
export const listReasons = (
  profile: Profile,
  ruleset: Ruleset,
  date: string
): Record<string, string> => {
  const evaluator = new Evaluator(profile, ruleset, date);
  return Object.fromEntries(
    Object.entries(ruleset.benefits).flatMap(([code, benefit]) => {
      const { failedCondition, reason } = evaluateBenefit(evaluator, code, benefit);
      const text = failedCondition ? describeCondition(evaluator, failedCondition)?.text : reason;
      return text ? [[code, text]] : [];
    })
  );
};
