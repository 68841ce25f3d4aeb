import { findValueInForce } from '../../content/parameters';
import type { Ruleset } from '../definitions';
import { getValueType } from './checkRules';
import { createError, type ErrorLocation, type ValidationError } from './errorCodes';

export const checkParameters = ({ parameters }: Ruleset, date: string): ValidationError[] =>
  Object.entries(parameters).flatMap(([itemId, parameter]) => {
    const location: ErrorLocation = { section: 'parameters', itemId, path: ['values'] };
    const errors = parameter.values
      .map(({ from }) => from)
      .filter((from, index, dates) => dates.indexOf(from) !== index)
      .map(from => createError('duplicate_parameter_date', location, { date: from }));
    if (findValueInForce(parameter, date) === undefined) {
      errors.push(createError('parameter_without_value', location, { date }));
    }
    if (new Set(parameter.values.map(({ value }) => getValueType(value))).size > 1) {
      errors.push(createError('inconsistent_parameter_values', location, {}));
    }
    return errors;
  });
