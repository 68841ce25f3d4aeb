import type { Release } from '../../content/releaseSchema';
import { getDefinitions } from '../definitions';
import { listPlaceholders } from '../placeholders';
import { getCelType, listDependencies, locateRule } from './checkRules';
import { createError, type ErrorLocation, type ValidationError } from './errorCodes';

const PRINTABLE_TYPES = ['double', 'string'];

export const checkPlaceholders = (release: Release): ValidationError[] => {
  const definitions = getDefinitions(release);

  const readsProfile = (name: string, visitedNames = new Set<string>()): boolean => {
    if (visitedNames.has(name)) return false;
    visitedNames.add(name);
    const definition = definitions.get(name);
    return definition?.kind === 'input'
      ? definition.input.field !== undefined
      : listDependencies(definition).some(dependency => readsProfile(dependency, visitedNames));
  };

  const checkTemplate = (template: string | undefined, location: ErrorLocation) =>
    [...new Set(listPlaceholders(template ?? ''))].flatMap(name => {
      const definition = definitions.get(name);
      if (!definition) return [createError('unknown_placeholder', location, { name })];
      const isPrintable = PRINTABLE_TYPES.includes(getCelType(definition));
      return isPrintable && !(location.section === 'sheets' && readsProfile(name))
        ? []
        : [createError('invalid_placeholder', location, { name })];
    });

  return [
    ...[...definitions].flatMap(([name, definition]) =>
      definition.kind === 'rule'
        ? (['matchedMessage', 'failedMessage'] as const).flatMap(key =>
            checkTemplate(definition.rule[key], {
              ...locateRule(name, definition),
              path: ['rules', name, key],
            })
          )
        : []
    ),
    ...Object.entries(release.benefits).flatMap(([itemId, { notes }]) =>
      notes.flatMap((note, index) =>
        checkTemplate(note, { section: 'benefits', itemId, path: ['notes', index] })
      )
    ),
    ...Object.entries(release.sheets).flatMap(([itemId, { body }]) =>
      checkTemplate(body, { section: 'sheets', itemId, path: ['body'] })
    ),
  ];
};
