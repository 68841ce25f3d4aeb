import type { Parameter } from './ruleSchema';

export type Parameters = Record<string, Parameter>;

type DatedValue = Parameter['values'][number];

/** Returns the entry with the latest `from` on or before `date`, or undefined if there is none. */
export const findValueInForce = (parameter: Parameter, date: string): DatedValue | undefined => {
  let latest: DatedValue | undefined;
  for (const entry of parameter.values) {
    if (entry.from <= date && (!latest || entry.from >= latest.from)) latest = entry;
  }
  return latest;
};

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
