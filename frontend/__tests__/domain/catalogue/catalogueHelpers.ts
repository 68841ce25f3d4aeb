import { readContentDirectory } from '../../../scripts/content/readContentDirectory';
import { releaseSchema } from '../../../src/domain/content/releaseSchema';
import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { buildScenarioProfile } from '../../../src/domain/rules/scenarios';

export const DATE = '2027-01-05';

export const release = releaseSchema.parse(readContentDirectory());

export const summarizeAnswers = answers =>
  summarizeResults(buildScenarioProfile(answers, DATE), release, DATE);

export const findRow = (summary, code) => summary.rows.find(row => row.code === code);
