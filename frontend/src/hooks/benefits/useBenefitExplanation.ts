import { useMemo } from 'react';

import { type BenefitExplanation, explainBenefit } from '../../domain/rules/explainBenefit';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';
import { useToday } from '../useToday';

/** Returns null if the current release has no benefit `code`. */
export const useBenefitExplanation = (code: string): BenefitExplanation | null => {
  const profile = useProfile();
  const release = useRelease();
  const today = useToday();

  return useMemo(
    () => explainBenefit(profile, release, today, code),
    [profile, release, today, code]
  );
};
