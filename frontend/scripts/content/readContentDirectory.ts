import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SECTION_DIRECTORIES } from '../../src/domain/content/releaseSchema';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../../content');

const readJsonFile = (filePath: string): object => {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath} is not readable as JSON: ${String(error)}`);
  }
};

const readSection = (directory: string): Record<string, object> => {
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return Object.fromEntries(
    fileNames
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [path.parse(fileName).name, readJsonFile(path.join(directory, fileName))])
  );
};

/** Assembles the files of `contentDirectory` into a release, without validating it. */
export const readContentDirectory = (contentDirectory: string = CONTENT_DIRECTORY): unknown => ({
  ...readJsonFile(path.join(contentDirectory, 'release.json')),
  ...Object.fromEntries(
    Object.entries(SECTION_DIRECTORIES).map(([section, directory]) => [
      section,
      readSection(path.join(contentDirectory, directory)),
    ])
  ),
});
