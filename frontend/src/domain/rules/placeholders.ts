import { describeDefinition } from './definitions';
import type { Evaluator } from './evaluator';
import { formatValue } from './formatValue';

const PLACEHOLDER = /\{([A-Za-z0-9_]+)\}/g;

export const listPlaceholders = (template: string): string[] =>
  [...template.matchAll(PLACEHOLDER)].map(match => match[1] as string);

/** Replaces each `{name}` with its value. Returns null if one is not a known number or string. */
export const renderTemplate = (template: string, evaluator: Evaluator): string | null => {
  let isComplete = true;
  const text = template.replace(PLACEHOLDER, (placeholder, name: string) => {
    const definition = evaluator.definitions.get(name);
    const value = definition && evaluator.getValue(name);
    if (typeof value === 'string') return value;
    if (definition && typeof value === 'number') {
      return formatValue(value, describeDefinition(definition).unit);
    }
    isComplete = false;
    return placeholder;
  });
  return isComplete ? text : null;
};
