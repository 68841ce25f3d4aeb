import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { buildCaseProfile, type HouseholdCase, householdCaseSchema } from './householdCase';

/** Reads one case per non-blank line. Throws with the line number of the first invalid one. */
export const readCases = (filePath: string): HouseholdCase[] =>
  readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        const householdCase = householdCaseSchema.parse(JSON.parse(line.trim()));
        buildCaseProfile(householdCase);
        return [householdCase];
      } catch (error) {
        const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        throw new Error(`${filePath}, line ${index + 1}: ${cause}`);
      }
    });
