import type { Condition } from './fieldDefinition';
import type { Situation } from './fields/situationOptions';

export const isOneOf = (field: string, ...values: string[]): Condition => ({
  field,
  test: answer => values.includes(answer as string),
});

export const isTrue = (field: string): Condition => ({ field, test: answer => answer === true });

export const isFalse = (field: string): Condition => ({ field, test: answer => answer === false });

/** Holds when the multiple-choice `field` contains at least one of `values`. */
export const includesAny = (field: string, ...values: string[]): Condition => ({
  field,
  test: answer => values.some(value => (answer as string[]).includes(value)),
});

export const hasSituation = (...situations: Situation[]): Condition =>
  includesAny('situations', ...situations);

export const anyOf = (...conditions: Condition[]): Condition => ({ anyOf: conditions });

export const HAS_CHILDREN: Condition = {
  field: 'children',
  test: answer => (answer as unknown[]).length > 0,
};

export const IS_RENTING = isOneOf('housingStatus', 'tenant', 'student_residence');

export const IS_STUDENT = anyOf(isOneOf('employment', 'student'), hasSituation('studies'));
