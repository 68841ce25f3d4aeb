import { z } from 'zod';

import { isoDateSchema } from '../../src/domain/content/commonSchema';
import { type Release, releaseSchema } from '../../src/domain/content/releaseSchema';
import { describeDefinition, getDefinitions } from '../../src/domain/rules/definitions';
import { type BenefitResult, evaluateBenefits } from '../../src/domain/rules/evaluateBenefits';
import { renderSheetBody } from '../../src/domain/rules/renderSheet';
import { buildScenarioProfile } from '../../src/domain/rules/scenarios';
import { validateRelease } from '../../src/domain/rules/validation/validateRelease';
import { SAMPLE_HOUSEHOLDS } from './sampleHouseholds';

/** A benefit that a release lacks pays nothing. */
const toOutcome = (result: BenefitResult | undefined) => ({
  status: result?.status ?? 'not_eligible',
  amount: result?.amount ?? null,
});

const listChanges = (
  answers: Record<string, unknown>,
  before: Release,
  after: Release,
  date: string
) => {
  const profile = buildScenarioProfile(answers, date);
  const resultsBefore = evaluateBenefits(profile, before, date);
  const resultsAfter = evaluateBenefits(profile, after, date);
  return Object.entries({ ...before.benefits, ...after.benefits })
    .map(([benefitCode, { title }]) => ({
      benefitCode,
      title,
      before: toOutcome(resultsBefore.find(({ code }) => code === benefitCode)),
      after: toOutcome(resultsAfter.find(({ code }) => code === benefitCode)),
    }))
    .filter(
      change =>
        change.before.status !== change.after.status || change.before.amount !== change.after.amount
    );
};

const validateContent = (input: unknown) => {
  const { release, date } = z.object({ release: z.unknown(), date: isoDateSchema }).parse(input);
  return { errors: validateRelease(release, date) };
};

const compareReleases = (input: unknown) => {
  const { before, after, date } = z
    .object({ before: releaseSchema, after: releaseSchema, date: isoDateSchema })
    .parse(input);
  return {
    households: Object.entries(SAMPLE_HOUSEHOLDS).map(([label, answers]) => ({
      label,
      changes: listChanges(answers, before, after, date),
    })),
  };
};

const describeNames = (input: unknown) => {
  const { release } = z.object({ release: releaseSchema }).parse(input);
  const labels = [...getDefinitions(release)].map(([name, definition]) => [
    name,
    describeDefinition(definition).label,
  ]);
  return { labels: Object.fromEntries(labels) as Record<string, string> };
};

const renderSheets = (input: unknown) => {
  const { release, date } = z.object({ release: releaseSchema, date: isoDateSchema }).parse(input);
  const bodies = Object.entries(release.sheets).map(([id, { body }]) => [
    id,
    renderSheetBody(body, release, date),
  ]);
  return { bodies: Object.fromEntries(bodies) as Record<string, string> };
};

/** Each command throws a ZodError on a malformed input. `validate` reports a malformed release. */
export const COMMANDS = {
  validate: validateContent,
  compare: compareReleases,
  describe: describeNames,
  'render-sheets': renderSheets,
};
