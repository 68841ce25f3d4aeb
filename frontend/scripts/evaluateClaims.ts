import { existsSync, readFileSync } from 'node:fs';

import { releaseSchema } from '../src/domain/content/releaseSchema';
import { evaluateClaimLine } from './claims/evaluateClaimLine';
import { readContentDirectory } from './content/readContentDirectory';
import { resolveArgumentPath } from './resolveArgumentPath';

const [fileArgument] = process.argv.slice(2);
const filePath = fileArgument && resolveArgumentPath(fileArgument);
if (!filePath || !existsSync(filePath)) {
  console.error(`usage: evaluate:claims FILE (no such file: ${filePath ?? 'none given'})`);
  process.exit(2);
}

const { parameters } = releaseSchema.pick({ parameters: true }).parse(readContentDirectory());
const results = readFileSync(filePath, 'utf8')
  .split(/[\r\n]+/)
  .map(line => line.trim())
  .filter(Boolean)
  .map(line => evaluateClaimLine(line, parameters));

for (const result of results) console.log(JSON.stringify(result));
const refusedCount = results.filter(result => 'error' in result).length;
console.error(`${results.length - refusedCount} claims computed, ${refusedCount} refused`);
