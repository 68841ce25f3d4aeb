import { addToDate } from '../calendar';
import { getNumberParameter } from '../content/parameters';
import type { ClaimContext } from './assessment';

/** Returns the value of parameter `name` in force on the evaluation date. */
export const getCurrentValue = (context: ClaimContext, name: string): number =>
  getNumberParameter(context.parameters, name, context.evaluationDate);

/** Returns the last day to sue for a debt due on `dueDate`, which is still valid (Code civil 2229). */
export const getLimitationDate = (
  context: ClaimContext,
  yearsParameterName: string,
  dueDate: string
): string => addToDate(dueDate, { years: getCurrentValue(context, yearsParameterName) });
