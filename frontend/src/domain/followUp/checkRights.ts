import { addToDate } from '../calendar';
import type { Release } from '../content/releaseSchema';
import { FIELD_NAMES, getField, type Profile } from '../profile/registry';
import { explainBenefit } from '../rules/explainBenefit';
import {
  ABSENT_OUTCOME,
  createOutcomeReader,
  findChangeCause,
  isSameOutcome,
} from './findChangeCause';
import { findUpcomingRights } from './findUpcomingRights';
import type { RightsSnapshot, RightsUpdate, UpcomingRight } from './rightsSchema';

export interface RightsState {
  snapshot: RightsSnapshot | null;
  reviewDate: string | null;
  updates: RightsUpdate[];
  upcomingRights: UpcomingRight[];
}

export type UpdateKind = 'opened' | 'closed' | 'unconfirmed' | 'increased' | 'decreased';

export const REVIEW_INTERVAL_MONTHS = 6;

/** Identifies the answers that rules read; a field added by a later app does not change it. */
export const getProfileKey = (profile: Profile): string =>
  JSON.stringify(
    FIELD_NAMES.filter(name => profile[name] !== null && getField(name).kind !== 'form_only')
      .sort()
      .map(name => [name, profile[name]])
  );

export const isReviewDue = (reviewDate: string | null, today: string): boolean =>
  reviewDate !== null && addToDate(reviewDate, { months: REVIEW_INTERVAL_MONTHS }) <= today;

/** Returns null for a change that affects neither a right nor an amount. */
export const getUpdateKind = ({
  before,
  after,
}: Pick<RightsUpdate, 'before' | 'after'>): UpdateKind | null => {
  if (isSameOutcome(before, after) || after.status === 'unavailable') return null;
  if (after.status === 'maybe') return 'unconfirmed';
  if (before.status !== 'eligible') return after.status === 'eligible' ? 'opened' : null;
  if (after.status === 'not_eligible') return 'closed';
  return after.amount > before.amount ? 'increased' : 'decreased';
};

const createSnapshot = (profile: Profile, release: Release, date: string): RightsSnapshot => {
  const readOutcome = createOutcomeReader(profile, release, date);
  return {
    profileKey: getProfileKey(profile),
    date,
    rulesetVersion: release.rulesetVersion,
    outcomes: Object.fromEntries(
      Object.keys(release.benefits).map(code => [code, readOutcome(code)])
    ),
  };
};

/** An update that the user has not dismissed is merged with a later one of the same benefit. */
function* listUpdates(
  profile: Profile,
  release: Release,
  [previous, current]: [RightsSnapshot, RightsSnapshot],
  pendingUpdates: RightsUpdate[]
): Generator<void, RightsUpdate[]> {
  const readPreviousDateOutcome = createOutcomeReader(profile, release, previous.date);
  const period = { startDate: previous.date, endDate: current.date };
  const updates: RightsUpdate[] = [];

  for (const [code, after] of Object.entries(current.outcomes)) {
    const pendingUpdate = pendingUpdates.find(update => update.code === code);
    const lastOutcome = previous.outcomes[code] ?? ABSENT_OUTCOME;
    if (isSameOutcome(lastOutcome, after)) {
      if (pendingUpdate) updates.push(pendingUpdate);
      continue;
    }
    const before = pendingUpdate?.before ?? lastOutcome;
    if (getUpdateKind({ before, after }) === null) continue;

    yield;
    const isExplainedByRelease = isSameOutcome(readPreviousDateOutcome(code), after);
    const cause = isExplainedByRelease
      ? 'release'
      : findChangeCause(profile, release, code, period);
    const conditionName = after.failedCondition ?? before.failedCondition;
    const condition = explainBenefit(profile, release, current.date, code)?.conditions.find(
      ({ name, state }) => name === conditionName && state !== 'unknown'
    );
    updates.push({ code, before, after, cause, reason: condition?.text ?? null });
  }

  const getAnnualChange = ({ code, before, after }: RightsUpdate) =>
    Math.abs(after.amount - before.amount) *
    (release.benefits[code]?.period === 'monthly' ? 12 : 1);
  return updates.sort((first, second) => getAnnualChange(second) - getAnnualChange(first));
}

/**
 * Brings `state` up to date, yielding between steps. Returns null when nothing can have changed.
 * After an edit of the profile it reports no update: the user has caused the change.
 */
export function* checkRights(
  state: RightsState,
  profile: Profile,
  release: Release,
  today: string
): Generator<void, RightsState | null> {
  const previous = state.snapshot?.profileKey === getProfileKey(profile) ? state.snapshot : null;
  if (previous?.date === today && previous.rulesetVersion === release.rulesetVersion) return null;

  const snapshot = createSnapshot(profile, release, today);
  return {
    snapshot,
    reviewDate: previous ? state.reviewDate : today,
    updates: previous
      ? yield* listUpdates(profile, release, [previous, snapshot], state.updates)
      : [],
    upcomingRights: yield* findUpcomingRights(profile, release, snapshot),
  };
}
