import { checkBenefitRules, checkScenarios } from './checkBenefits';
import { checkOfficialUrls } from './checkOfficialUrls';
import { checkParameters } from './checkParameters';
import { checkPlaceholders } from './checkPlaceholders';
import { checkReferences } from './checkReferences';
import { checkCycles, checkDuplicateNames, checkFormulas } from './checkRules';
import { checkSchema } from './checkSchema';
import type { ValidationError } from './errorCodes';

/** Returns everything that forbids publishing `data` on `date`. */
export const validateRelease = (data: unknown, date: string): ValidationError[] => {
  const { release, errors: schemaErrors } = checkSchema(data);
  if (release === undefined) return schemaErrors;

  const ruleErrors = [
    ...checkDuplicateNames(release),
    ...checkParameters(release, date),
    ...checkFormulas(release),
    ...checkBenefitRules(release),
    ...checkCycles(release),
  ];
  return [
    ...schemaErrors,
    ...ruleErrors,
    // A faulty rule would fail every scenario that reads it and hide its own error among theirs.
    ...(ruleErrors.length === 0 ? checkScenarios(release) : []),
    ...checkPlaceholders(release),
    ...checkReferences(release),
    ...checkOfficialUrls(release),
  ];
};
