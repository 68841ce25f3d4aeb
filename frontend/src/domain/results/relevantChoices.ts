import type { Option } from '../profile/questions';
import type { Profile } from '../profile/registry';
import type { ResultSummary } from './summarizeResults';

/** Offers the `young_worker` situation only to those whom the RSA's age condition stops. */
export const filterRelevantChoices = (
  choices: Option[],
  profile: Profile,
  { rows }: ResultSummary
): Option[] => {
  const isOffered =
    profile.situations?.includes('young_worker') ||
    rows.some(row => row.failedCondition === 'rsa_meets_age');
  return isOffered ? choices : choices.filter(choice => choice.value !== 'young_worker');
};
