import { addToDate } from '../calendar';
import { getAge } from '../elapsedTime';
import type { Profile } from '../profile/registry';
import type { Ruleset } from '../rules/definitions';
import { createOutcomeReader, findChangeCause } from './findChangeCause';
import type { RightsSnapshot, UpcomingRight } from './rightsSchema';

const LOOKAHEAD_YEARS = 2;

/** Ages change on a birthday, or on the first of a month for a child. */
const listCandidateDates = (profile: Profile, today: string): string[] => {
  const monthStarts = Array.from({ length: LOOKAHEAD_YEARS * 12 }, (_, index) =>
    addToDate(`${today.slice(0, 7)}-01`, { months: index + 1 })
  );
  const birthdays = [profile.birthDate, profile.partnerBirthDate]
    .filter(birthDate => birthDate !== null)
    .flatMap(birthDate =>
      Array.from({ length: LOOKAHEAD_YEARS }, (_, index) =>
        addToDate(birthDate, { years: getAge(birthDate, today) + index + 1 })
      )
    );
  return [...new Set([...monthStarts, ...birthdays])].filter(date => date > today).sort();
};

/** Finds the benefits refused in `snapshot` that an age will open. Yields after each date. */
export function* findUpcomingRights(
  profile: Profile,
  ruleset: Ruleset,
  snapshot: RightsSnapshot
): Generator<void, UpcomingRight[]> {
  const refusedCodes = new Set(
    Object.keys(snapshot.outcomes)
      .filter(code => snapshot.outcomes[code]?.status === 'not_eligible')
      .filter(code => !profile.receivedBenefits?.includes(code))
  );
  const rights: UpcomingRight[] = [];
  let startDate = snapshot.date;

  for (const date of listCandidateDates(profile, snapshot.date)) {
    yield;
    const readOutcome = createOutcomeReader(profile, ruleset, date);
    for (const code of refusedCodes) {
      const { status } = readOutcome(code);
      if (status !== 'eligible' && status !== 'maybe') continue;

      refusedCodes.delete(code);
      const cause = findChangeCause(profile, ruleset, code, { startDate, endDate: date });
      if (cause !== 'calendar') rights.push({ code, date, cause });
    }
    startDate = date;
  }

  // The Christmas bonus follows from the RSA without a claim, so one reminder serves both.
  const needsClaim = ({ code }: UpcomingRight) => !ruleset.benefits[code]?.isAutomatic;
  const claimDates = rights.filter(needsClaim).map(({ date }) => date);
  return rights.filter(right => needsClaim(right) || !claimDates.includes(right.date));
}
