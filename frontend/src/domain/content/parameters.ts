import type { Parameter, ParameterValue } from './ruleSchema';

export type Parameters = Record<string, Parameter>;

/** Returns the entry with the latest `from` on or before `date`, or undefined if there is none. */
export const findValueInForce = (
  parameter: Parameter,
  date: string
): { from: string; value: ParameterValue } | undefined =>
  parameter.values
    .filter(entry => entry.from <= date)
    .sort((first, second) => (first.from < second.from ? -1 : 1))
    .pop();

/** Throws unless parameter `name` has a single number in force on `date`. */
export const getNumberParameter = (parameters: Parameters, name: string, date: string): number => {
  const parameter = parameters[name];
  const value = parameter && findValueInForce(parameter, date)?.value;
  if (typeof value !== 'number') {
    throw new Error(`parameter ${name} has no numeric value on ${date}`);
  }
  return value;
};

export const isAwaitingRevaluation = (parameter: Parameter, date: string): boolean => {
  const { nextRevaluationDate, values } = parameter;
  return (
    nextRevaluationDate !== undefined &&
    nextRevaluationDate <= date &&
    values.every(entry => entry.from < nextRevaluationDate)
  );
};
