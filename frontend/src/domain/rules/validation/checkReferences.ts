import type { Release, SectionName } from '../../content/releaseSchema';
import { createError, type ValidationError } from './errorCodes';

/** Checks that every id by which an item points at another one exists. */
export const checkReferences = (release: Release): ValidationError[] => {
  const checkKey = <Section extends SectionName>(
    section: Section,
    key: keyof Release[Section][string] & string,
    targetSection: SectionName
  ): ValidationError[] =>
    Object.entries(release[section]).flatMap(([itemId, item]) =>
      [(item as Record<string, string | string[] | undefined>)[key] ?? []]
        .flat()
        .filter(targetId => !Object.hasOwn(release[targetSection], targetId))
        .map(targetId =>
          createError(
            'unknown_reference',
            { section, itemId, path: [key] },
            { targetSection, targetId }
          )
        )
    );

  return [
    ...checkKey('benefits', 'sheetId', 'sheets'),
    ...checkKey('benefits', 'formTemplateId', 'forms'),
    ...checkKey('benefits', 'excludes', 'benefits'),
    ...checkKey('benefits', 'reduces', 'benefits'),
    ...checkKey('sheets', 'benefitCodes', 'benefits'),
    ...checkKey('sheets', 'relatedSheetIds', 'sheets'),
    ...checkKey('forms', 'relatedFormIds', 'forms'),
    ...checkKey('dailyQuestions', 'sheetId', 'sheets'),
  ];
};
