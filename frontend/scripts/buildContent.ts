import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { releaseSchema } from '../src/domain/content/releaseSchema';
import { readContentDirectory } from './content/readContentDirectory';

const BUNDLE_PATH = path.resolve(__dirname, '../src/generated/bundledRelease.json');

writeFileSync(BUNDLE_PATH, `${JSON.stringify(releaseSchema.parse(readContentDirectory()))}\n`);
