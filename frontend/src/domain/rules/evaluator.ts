import { findValueInForce } from '../content/parameters';
import type { Formula } from '../content/ruleSchema';
import type { Profile } from '../profile/registry';
import { type AnswerResolver, createAnswerResolver } from '../profile/resolveAnswers';
import { type Definition, getDefinitions, type Ruleset } from './definitions';
import { parseExpression } from './expressions';
import { mergeUnknownValues, UnknownValue } from './unknownValue';

type Cases = Extract<Formula, { cases: unknown }>;

/** Computes names on demand for one profile and one date, and memoizes them. */
export class Evaluator {
  readonly definitions: ReadonlyMap<string, Definition>;
  readonly answers: AnswerResolver;
  /** Every name read so far. It is also the context of the CEL expressions. */
  readonly values = new Map<string, unknown>();
  private readonly namesInProgress = new Set<string>();

  constructor(
    profile: Profile,
    ruleset: Ruleset,
    readonly date: string
  ) {
    this.definitions = getDefinitions(ruleset);
    this.answers = createAnswerResolver(profile);
  }

  /** Returns the value of `name` or an `UnknownValue`. Throws when a rule is faulty. */
  getValue(name: string): unknown {
    const memoizedValue = this.values.get(name);
    if (memoizedValue !== undefined) return memoizedValue;

    const value = this.computeValue(name);
    if (value === undefined || (typeof value === 'number' && !Number.isFinite(value))) {
      throw new RangeError(`${name} has no finite value on ${this.date}`);
    }
    this.values.set(name, value);
    return value;
  }

  private computeValue(name: string): unknown {
    const definition = this.definitions.get(name);
    if (definition === undefined) throw new ReferenceError(`name ${name} is not defined`);
    if (definition.kind === 'input') return definition.input.read(this.answers, this.date);
    if (definition.kind === 'parameter') {
      return findValueInForce(definition.parameter, this.date)?.value;
    }

    if (this.namesInProgress.has(name)) throw new RangeError(`rule ${name} depends on itself`);
    this.namesInProgress.add(name);
    try {
      return this.evaluateFormula(definition.rule.formula);
    } finally {
      this.namesInProgress.delete(name);
    }
  }

  private evaluateFormula(formula: Formula): unknown {
    if (typeof formula === 'string') return this.evaluateExpression(formula);
    if ('cases' in formula) return this.evaluateCases(formula);
    if ('all' in formula) return this.evaluateJunction(formula.all, false);
    if ('any' in formula) return this.evaluateJunction(formula.any, true);
    if ('unavailable' in formula) return new UnknownValue([], formula.unavailable);
    if ('undecided' in formula) return new UnknownValue([], undefined, formula.undecided);

    const value = this.evaluateFormula(formula.value);
    return value instanceof UnknownValue ? this.evaluateFormula(formula.ifUnknown) : value;
  }

  private evaluateExpression(source: string): unknown {
    if (this.definitions.has(source)) return this.getValue(source);

    const { names, run } = parseExpression(source);
    let unknown: UnknownValue | undefined;
    for (let index = 0; index < names.length; index++) {
      const value = this.getValue(names[index] as string);
      if (value instanceof UnknownValue) unknown = mergeUnknownValues(unknown, value);
    }
    return unknown ?? run(this.values);
  }

  private evaluateJunction(parts: Formula[], decidingValue: boolean): boolean | UnknownValue {
    let unknown: UnknownValue | undefined;
    for (const part of parts) {
      const value = this.evaluateFormula(part);
      if (value === decidingValue) return decidingValue;
      if (!(value instanceof UnknownValue)) continue;
      unknown = mergeUnknownValues(unknown, value);
      // The conditions that follow assume a modelled case, so their refusal would mean nothing.
      if (!decidingValue && value.isUnavailable) break;
    }
    return unknown ?? !decidingValue;
  }

  private evaluateCases({ cases, otherwise }: Cases, startIndex = 0): unknown {
    for (let index = startIndex; index < cases.length; index++) {
      const { when, then } = cases[index] as Cases['cases'][number];
      const condition = this.evaluateFormula(when);
      if (condition === true) return this.evaluateFormula(then);
      if (condition instanceof UnknownValue) {
        const otherValue = this.evaluateCases({ cases, otherwise }, index + 1);
        return joinBranches(condition, this.evaluateFormula(then), otherValue);
      }
    }
    return this.evaluateFormula(otherwise);
  }
}

/** A branch that may not be taken contributes its missing fields, but not its reasons. */
const joinBranches = (condition: UnknownValue, thenValue: unknown, otherValue: unknown) => {
  if (thenValue === otherValue) return thenValue;
  return [thenValue, otherValue].reduce<UnknownValue>(
    (unknown, value) =>
      value instanceof UnknownValue
        ? mergeUnknownValues(unknown, new UnknownValue(value.missingFields))
        : unknown,
    condition
  );
};
