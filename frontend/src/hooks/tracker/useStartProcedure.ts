import { useNavigation } from '@react-navigation/native';

import type { ProcedurePlan } from '../../domain/procedures/procedure';
import { startProcedure } from '../../stores/procedureStore';
import { useServices } from '../useServices';

/** Returns a function that creates the procedure of a plan, unless it exists, and opens it. */
export const useStartProcedure = (): ((plan: ProcedurePlan) => void) => {
  const services = useServices();
  const navigation = useNavigation();

  return plan => {
    const procedureId = startProcedure(services, plan);
    navigation.navigate('ProcedureDetail', { procedureId }, { pop: true });
  };
};
