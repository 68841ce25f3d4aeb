import { z } from 'zod';

import { omitKey } from '../domain/collections';
import {
  buildDeadline,
  type Deadline,
  type DeadlinePlan,
  deadlineSchema,
} from '../domain/deadlines/deadline';
import {
  buildProcedure,
  findPlannedProcedure,
  type Procedure,
  type ProcedurePlan,
  procedureSchema,
  type ProcedureState,
  setStepDone,
} from '../domain/procedures/procedure';
import { createPersistedStore } from './createPersistedStore';
import { createRecordFields, type RecordServices, updateRecords } from './records';

export const useProcedureStore = createPersistedStore({
  name: 'procedures',
  schema: z.object({
    procedures: z.array(procedureSchema),
    deadlines: z.array(deadlineSchema),
    /** The ticked documents of each benefit code, or of each other procedure's id. */
    checkedDocuments: z.record(z.string(), z.array(z.string())),
  }),
  initialState: { procedures: [], deadlines: [], checkedDocuments: {} },
});

const createDeadline = (services: RecordServices, procedureId: string, plan: DeadlinePlan) =>
  buildDeadline(plan, { ...createRecordFields(services), procedureId });

const updateDeadlines = (
  services: RecordServices,
  isTarget: (deadline: Deadline) => boolean,
  update: (deadline: Deadline) => Deadline
): void =>
  useProcedureStore.setState(({ deadlines }) => ({
    deadlines: updateRecords(services, deadlines, isTarget, update),
  }));

/** Creates the procedure of `plan` unless its benefit or claim has one, and returns its id. */
export const startProcedure = (services: RecordServices, plan: ProcedurePlan): string => {
  const { procedures, deadlines } = useProcedureStore.getState();
  const existingProcedure = findPlannedProcedure(procedures, plan);
  if (existingProcedure) return existingProcedure.id;

  const procedure = buildProcedure(plan, createRecordFields(services));
  const newDeadlines = (plan.deadlines ?? []).map(deadline =>
    createDeadline(services, procedure.id, deadline)
  );
  useProcedureStore.setState({
    procedures: [...procedures, procedure],
    deadlines: [...deadlines, ...newDeadlines],
  });
  return procedure.id;
};

export const updateProcedure = (
  services: RecordServices,
  id: string,
  update: (procedure: Procedure) => Procedure
): void =>
  useProcedureStore.setState(({ procedures }) => ({
    procedures: updateRecords(services, procedures, procedure => procedure.id === id, update),
  }));

export const setProcedureState = (
  services: RecordServices,
  id: string,
  state: ProcedureState
): void => updateProcedure(services, id, procedure => ({ ...procedure, state }));

/** A benefit keeps its ticked documents, which its own screen still shows. */
export const deleteProcedure = (id: string): void =>
  useProcedureStore.setState(state => ({
    procedures: state.procedures.filter(procedure => procedure.id !== id),
    deadlines: state.deadlines.filter(deadline => deadline.procedureId !== id),
    checkedDocuments: omitKey(state.checkedDocuments, id),
  }));

/** Ticks or unticks a step, together with its deadlines. */
export const markStep = (
  services: RecordServices,
  procedureId: string,
  stepId: string,
  done: boolean
): void => {
  updateProcedure(services, procedureId, procedure => setStepDone(procedure, stepId, done));
  updateDeadlines(
    services,
    deadline => deadline.procedureId === procedureId && deadline.stepId === stepId,
    deadline => ({ ...deadline, done: done && deadline.recurrence === null })
  );
};

export const toggleDocument = (checklistKey: string, label: string): void =>
  useProcedureStore.setState(({ checkedDocuments }) => {
    const labels = checkedDocuments[checklistKey] ?? [];
    const newLabels = labels.includes(label)
      ? labels.filter(other => other !== label)
      : [...labels, label];
    return { checkedDocuments: { ...checkedDocuments, [checklistKey]: newLabels } };
  });

export const addDeadline = (
  services: RecordServices,
  procedureId: string,
  plan: DeadlinePlan
): void =>
  useProcedureStore.setState(({ deadlines }) => ({
    deadlines: [...deadlines, createDeadline(services, procedureId, plan)],
  }));

export const updateDeadline = (
  services: RecordServices,
  id: string,
  update: (deadline: Deadline) => Deadline
): void => updateDeadlines(services, deadline => deadline.id === id, update);

export const deleteDeadline = (id: string): void =>
  useProcedureStore.setState(({ deadlines }) => ({
    deadlines: deadlines.filter(deadline => deadline.id !== id),
  }));

/**
 * Moves a procedure's open deadlines to the dates of `plans`, except those the user has dated,
 * and adds the plans that are not among `previousPlans`.
 */
export const rescheduleDeadlines = (
  services: RecordServices,
  procedureId: string,
  plans: DeadlinePlan[],
  previousPlans: DeadlinePlan[]
): void => {
  const ownDeadlines = useProcedureStore
    .getState()
    .deadlines.filter(deadline => deadline.procedureId === procedureId);

  for (const plan of plans) {
    const hasSameSource = ({ sourceKey }: DeadlinePlan) => sourceKey === plan.sourceKey;
    const deadline = ownDeadlines.find(hasSameSource);
    if (!deadline) {
      if (!previousPlans.some(hasSameSource)) addDeadline(services, procedureId, plan);
    } else if (!deadline.done && !deadline.isDateCustomized && deadline.dueDate !== plan.dueDate) {
      updateDeadline(services, deadline.id, current => ({ ...current, dueDate: plan.dueDate }));
    }
  }
};
