import path from 'node:path';

import { releaseSchema } from '../src/domain/content/releaseSchema';
import { readContentDirectory } from './content/readContentDirectory';
import { type CaseReport, evaluateCase, scoreCases } from './households/evaluateCase';
import { readCases } from './households/readCases';

const LISTED_FAILURE_COUNT = 5;

const getMedianMaybeCount = (reports: CaseReport[]): number | undefined =>
  reports
    .map(({ statuses }) => Object.values(statuses).filter(status => status === 'maybe').length)
    .sort((first, second) => first - second)[Math.floor(reports.length / 2)];

const evaluateFile = (filePath: string | undefined): void => {
  if (filePath === undefined) throw new Error('usage: npm run evaluate:households -- FILE');
  // npm starts scripts in the package's directory and gives the caller's in INIT_CWD.
  const cases = readCases(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const release = releaseSchema.parse(readContentDirectory());
  const reports = cases.map(householdCase => evaluateCase(householdCase, release));
  for (const report of reports) console.log(JSON.stringify(report));

  for (const [code, { checkedCount, failedIds }] of Object.entries(scoreCases(cases, reports))) {
    const matchCount = checkedCount - failedIds.length;
    const percentage = ((100 * matchCount) / checkedCount).toFixed(1);
    const failures = failedIds.slice(0, LISTED_FAILURE_COUNT).join(' ');
    console.error(`${code}: ${matchCount}/${checkedCount} (${percentage}%) ${failures}`.trim());
  }
  console.error(`median count of "maybe" results: ${getMedianMaybeCount(reports) ?? 0}`);
};

try {
  evaluateFile(process.argv[2]);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
