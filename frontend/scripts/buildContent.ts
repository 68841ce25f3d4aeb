import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  type Release,
  releaseSchema,
  SECTION_DIRECTORIES,
} from '../src/domain/content/releaseSchema';
import type { ValidationError } from '../src/domain/rules/validation/errorCodes';
import { validateRelease } from '../src/domain/rules/validation/validateRelease';
import { readContentDirectory } from './content/readContentDirectory';

const BUNDLE_PATH = path.resolve(__dirname, '../src/generated/bundledRelease.json');

const formatError = ({ code, section, itemId, ruleName, path, details }: ValidationError) => {
  const fileName = section === 'release' ? section : `${SECTION_DIRECTORIES[section]}/${itemId}`;
  const detailText = Object.entries(details)
    .map(([key, value]) => `${key}=${JSON.stringify(value)}`)
    .join(' ');
  return `content/${fileName}.json ${path?.join('.') ?? ruleName ?? ''}: ${code} ${detailText}`;
};

/** Leaves out the questions and topics that only the server's assistant trains on: a quarter of the release. */
const omitTrainingData = (release: Release): Release => ({
  ...release,
  sheets: Object.fromEntries(
    Object.entries(release.sheets).map(([id, sheet]) => [id, { ...sheet, sampleQuestions: [] }])
  ),
  searchLists: Object.fromEntries(
    Object.entries(release.searchLists).map(([id, { title, synonyms }]) => [
      id,
      { title, synonyms },
    ])
  ),
});

const data = readContentDirectory();
// The release's own date, not the clock, so that a given commit always builds the same way.
const errors = validateRelease(data, String((data as { rulesetDate?: string }).rulesetDate));

if (errors.length > 0) {
  console.error(errors.map(formatError).join('\n'));
  console.error(`${errors.length} content error(s); the bundled release was not written.`);
  process.exitCode = 1;
} else {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(BUNDLE_PATH, `${JSON.stringify(omitTrainingData(releaseSchema.parse(data)))}\n`);
}
