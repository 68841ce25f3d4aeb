import { useMemo } from 'react';

import { type ProcedureSummary, sortProcedures } from '../../domain/procedures/sortProcedures';
import { useProcedureStore } from '../../stores/procedureStore';

/** Returns every procedure with its next deadline, the most urgent first. */
export const useProcedureSummaries = (): ProcedureSummary[] => {
  const procedures = useProcedureStore(state => state.procedures);
  const deadlines = useProcedureStore(state => state.deadlines);

  return useMemo(() => sortProcedures(procedures, deadlines), [procedures, deadlines]);
};
