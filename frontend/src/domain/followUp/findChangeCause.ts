import { addToDate } from '../calendar';
import { countCalendarMonths, countDaysBetween, getYear } from '../elapsedTime';
import type { Profile } from '../profile/registry';
import type { Ruleset } from '../rules/definitions';
import { evaluateBenefit } from '../rules/evaluateBenefits';
import { Evaluator } from '../rules/evaluator';
import type { ChangeCause, Outcome } from './rightsSchema';

export const ABSENT_OUTCOME: Outcome = { status: 'not_eligible', amount: 0, failedCondition: null };

/** Returns a function that evaluates one benefit; the calls share their intermediate values. */
export const createOutcomeReader = (profile: Profile, ruleset: Ruleset, date: string) => {
  const evaluator = new Evaluator(profile, ruleset, date);
  return (code: string): Outcome => {
    const benefit = ruleset.benefits[code];
    if (!benefit) return ABSENT_OUTCOME;
    const { status, amount, failedCondition } = evaluateBenefit(evaluator, code, benefit);
    return { status, amount: Math.round(amount ?? 0), failedCondition };
  };
};

export const isSameOutcome = (first: Outcome, second: Outcome): boolean =>
  first.status === second.status && first.amount === second.amount;

const delayChildBirths = (profile: Profile, months: number): Profile => ({
  ...profile,
  children:
    profile.children?.map(child => ({
      ...child,
      birthMonth: addToDate(`${child.birthMonth}-01`, { months }).slice(0, 7),
    })) ?? null,
});

/**
 * Explains why benefit `code` differs between two dates under one ruleset. Each person in turn is
 * kept at their age of `startDate`: if the result of `endDate` then differs, that age caused it.
 */
export const findChangeCause = (
  profile: Profile,
  ruleset: Ruleset,
  code: string,
  { startDate, endDate }: { startDate: string; endDate: string }
): ChangeCause => {
  const readOutcome = (variant: Profile, date = endDate) =>
    createOutcomeReader(variant, ruleset, date)(code);
  const outcome = readOutcome(profile);
  const days = countDaysBetween(startDate, endDate);
  const delayBirth = (birthDate: string | null) => birthDate && addToDate(birthDate, { days });
  const months = countCalendarMonths(startDate, endDate);

  const variants: [ChangeCause, Profile][] = [
    ['birthday', { ...profile, birthDate: delayBirth(profile.birthDate) }],
    ['partner_birthday', { ...profile, partnerBirthDate: delayBirth(profile.partnerBirthDate) }],
    ['child_age', delayChildBirths(profile, months)],
  ];
  const cause = variants.find(([, variant]) => !isSameOutcome(readOutcome(variant), outcome));
  if (cause) return cause[0];

  // School benefits count a child's age in calendar years.
  const years = getYear(endDate) - getYear(startDate);
  const { status } = readOutcome(profile, startDate);
  const isRestored = readOutcome(delayChildBirths(profile, 12 * years)).status === status;
  return status !== outcome.status && isRestored ? 'child_age' : 'calendar';
};
