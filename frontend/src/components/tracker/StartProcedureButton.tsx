import { useTranslation } from 'react-i18next';

import type { Benefit } from '../../domain/content/benefitSchema';
import { findPlannedProcedure, planBenefitProcedure } from '../../domain/procedures/procedure';
import { useStartProcedure } from '../../hooks/tracker/useStartProcedure';
import { useToday } from '../../hooks/useToday';
import { useProcedureStore } from '../../stores/procedureStore';
import { useProfile } from '../../stores/profileStore';
import Button from '../common/Button';

interface Props {
  benefitCode: string;
  benefit: Benefit;
}

/** Starts the procedure of a benefit with its deadlines, or opens it once it exists. */
const StartProcedureButton = ({ benefitCode, benefit }: Props) => {
  const { t } = useTranslation('tracker');
  const profile = useProfile();
  const today = useToday();
  const openProcedure = useStartProcedure();
  const isStarted = useProcedureStore(
    state => findPlannedProcedure(state.procedures, { benefitCode }) !== undefined
  );

  return (
    <Button
      label={t(isStarted ? 'open' : 'start')}
      onPress={() => openProcedure(planBenefitProcedure(benefitCode, benefit, profile, today))}
    />
  );
};

export default StartProcedureButton;
