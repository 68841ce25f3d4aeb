import type { Profile } from '../profile/registry';
import { getActiveProfile } from '../profile/resolveAnswers';
import { formatNumber } from '../text/formatNumber';
import type { ClaimType } from './assessment';
import type { RawInputs } from './InputReader';

/** Returns the answers of an untouched form. The file's income is net, so it fills no gross pay. */
export const prefillClaimInputs = (type: ClaimType, profile: Profile): RawInputs => {
  switch (type) {
    case 'deposit': {
      const { monthlyRent } = getActiveProfile(profile);
      return monthlyRent ? { monthlyRent: formatNumber(monthlyRent) } : {};
    }
    case 'bank_fees':
      return { fees: [{}] };
    case 'cdd_bonus':
      return { contracts: [{}] };
  }
};
