import { useMemo } from 'react';

import type { ResultRow } from '../../domain/results/resultRow';
import { listReasons } from '../../domain/rules/explainBenefit';
import { useToday } from '../../hooks/useToday';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';
import BenefitList from './BenefitList';

interface Props {
  rows: ResultRow[];
}

/** Words each failed condition, which is only worth doing once the list is expanded. */
const RefusedBenefitList = ({ rows }: Props) => {
  const profile = useProfile();
  const release = useRelease();
  const today = useToday();
  const reasons = useMemo(() => listReasons(profile, release, today), [profile, release, today]);

  return <BenefitList rows={rows} getCaption={row => reasons[row.code]} />;
};

export default RefusedBenefitList;
