import { releaseSchema } from '../src/domain/content/releaseSchema';
import { readContentDirectory } from './content/readContentDirectory';
import { getMedian } from './getMedian';
import { type CaseReport, evaluateCase, scoreCases } from './households/evaluateCase';
import { readCases } from './households/readCases';
import { resolveArgumentPath } from './resolveArgumentPath';

const LISTED_FAILURE_COUNT = 5;

const countMaybeResults = ({ statuses }: CaseReport): number =>
  Object.values(statuses).filter(status => status === 'maybe').length;

const evaluateFile = (filePath: string | undefined): void => {
  if (filePath === undefined) throw new Error('usage: npm run evaluate:households -- FILE');
  const cases = readCases(resolveArgumentPath(filePath));
  const release = releaseSchema.parse(readContentDirectory());
  const reports = cases.map(householdCase => evaluateCase(householdCase, release));
  for (const report of reports) console.log(JSON.stringify(report));

  for (const [code, { checkedCount, failedIds }] of Object.entries(scoreCases(cases, reports))) {
    const matchCount = checkedCount - failedIds.length;
    const percentage = ((100 * matchCount) / checkedCount).toFixed(1);
    const failures = failedIds.slice(0, LISTED_FAILURE_COUNT).join(' ');
    console.error(`${code}: ${matchCount}/${checkedCount} (${percentage}%) ${failures}`.trim());
  }
  console.error(`median count of "maybe" results: ${getMedian(reports.map(countMaybeResults))}`);
};

try {
  evaluateFile(process.argv[2]);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
