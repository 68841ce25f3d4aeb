import { describeDefinition } from './definitions';
import type { Evaluator } from './evaluator';
import { formatValue } from './formatValue';

const PLACEHOLDER = /\{([A-Za-z0-9_]+)\}/g;

export const listPlaceholders = (template: string): string[] =>
  [...template.matchAll(PLACEHOLDER)].map(match => match[1] as string);

/** Returns undefined for an unknown value, and for a faulty rule, which must not hide a text. */
export const findPrintableValue = (
  evaluator: Evaluator,
  name: string
): number | string | undefined => {
  try {
    const value = evaluator.getValue(name);
    return typeof value === 'number' || typeof value === 'string' ? value : undefined;
  } catch {
    return undefined;
  }
};

/** Replaces each `{name}` with its value, or with an ellipsis when it has none. */
export const renderTemplate = (
  template: string,
  evaluator: Evaluator
): { text: string; isComplete: boolean } => {
  let isComplete = true;
  const text = template.replace(PLACEHOLDER, (_placeholder, name: string) => {
    const definition = evaluator.definitions.get(name);
    const value = findPrintableValue(evaluator, name);
    if (definition === undefined || value === undefined) {
      isComplete = false;
      return '…';
    }
    return typeof value === 'string'
      ? value
      : formatValue(value, describeDefinition(definition).unit);
  });
  return { text, isComplete };
};
