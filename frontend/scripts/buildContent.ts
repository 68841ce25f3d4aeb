import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { releaseSchema, SECTION_DIRECTORIES } from '../src/domain/content/releaseSchema';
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

const data = readContentDirectory();
// The release's own date, not the clock, so that a given commit always builds the same way.
const errors = validateRelease(data, String((data as { rulesetDate?: string }).rulesetDate));

if (errors.length > 0) {
  console.error(errors.map(formatError).join('\n'));
  console.error(`${errors.length} content error(s); the bundled release was not written.`);
  process.exitCode = 1;
} else {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(BUNDLE_PATH, `${JSON.stringify(releaseSchema.parse(data))}\n`);
}
