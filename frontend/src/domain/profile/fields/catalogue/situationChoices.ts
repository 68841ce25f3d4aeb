import { HAS_CHILDREN, isFalse, isOneOf } from '../../conditions';
import type { Condition } from '../../fieldDefinition';
import { type Situation, SITUATION_OPTIONS } from '../situationOptions';

const WORK = 'Travail et revenus';
const HOUSING = 'Logement';
const FAMILY = 'Famille';
const HEALTH = 'Santé et autonomie';
const OTHER = 'Argent et démarches';

const WAGE_EARNERS = ['employed', 'fixed_term', 'apprentice', 'student'];

const isNotOneOf = (field: string, ...values: string[]): Condition => ({
  field,
  test: answer => !values.includes(answer as string),
});

/** In display order. `relevantWhen` keeps the list short; it has no effect on the rules. */
const SITUATION_LAYOUT: Record<Situation, { group: string; relevantWhen?: Condition }> = {
  job_loss: { group: WORK, relevantWhen: isNotOneOf('employment', 'retired') },
  return_to_work: { group: WORK, relevantWhen: isOneOf('employment', 'jobseeker') },
  income_change: { group: WORK },
  other_income: { group: WORK },
  young_worker: { group: WORK, relevantWhen: isNotOneOf('employment', 'retired', 'student') },
  studies: { group: WORK, relevantWhen: isNotOneOf('employment', 'student', 'retired') },
  unrefunded_commuting: { group: WORK, relevantWhen: isOneOf('employment', ...WAGE_EARNERS) },
  moving: { group: HOUSING },
  social_housing_search: { group: HOUSING, relevantWhen: isNotOneOf('housingStatus', 'owner') },
  energy_works: { group: HOUSING, relevantWhen: isOneOf('housingStatus', 'owner') },
  adaptation_works: { group: HOUSING, relevantWhen: isOneOf('housingStatus', 'owner', 'tenant') },
  pregnancy: { group: FAMILY, relevantWhen: isNotOneOf('employment', 'retired') },
  childcare: { group: FAMILY, relevantWhen: HAS_CHILDREN },
  parental_leave: { group: FAMILY, relevantWhen: HAS_CHILDREN },
  child_disability: { group: FAMILY, relevantWhen: HAS_CHILDREN },
  separation: { group: FAMILY, relevantWhen: isFalse('hasPartner') },
  bereavement: { group: FAMILY },
  work_incapacity: { group: HEALTH, relevantWhen: isNotOneOf('employment', 'retired') },
  disability: { group: HEALTH },
  loss_of_autonomy: { group: HEALTH },
  caregiving: { group: HEALTH, relevantWhen: isNotOneOf('employment', 'retired', 'inactive') },
  financial_difficulty: { group: OTHER },
  savings: { group: OTHER },
  home_services: { group: OTHER },
  court_case: { group: OTHER },
};

export interface SituationChoice {
  value: Situation;
  label: string;
  /** French heading; the choices of a group are consecutive. */
  group: string;
}

/** Omits the situations that an answer rules out, unless they are in `selectedSituations`. */
export const listSituationChoices = (
  selectedSituations: readonly Situation[],
  isRuledOut: (condition: Condition) => boolean
): SituationChoice[] =>
  (Object.keys(SITUATION_LAYOUT) as Situation[]).flatMap(value => {
    const { group, relevantWhen } = SITUATION_LAYOUT[value];
    const isHidden =
      relevantWhen !== undefined && isRuledOut(relevantWhen) && !selectedSituations.includes(value);
    return isHidden ? [] : [{ value, label: SITUATION_OPTIONS[value], group }];
  });
