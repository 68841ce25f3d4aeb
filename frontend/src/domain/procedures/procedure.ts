import { z } from 'zod';

import type { Benefit } from '../content/benefitSchema';
import type { DeadlineTemplate } from '../content/deadlineTemplateSchema';
import type { Deadline, DeadlinePlan } from '../deadlines/deadline';
import {
  type EventTemplate,
  getStepId,
  planDatedDeadlines,
  planProfileDeadlines,
} from '../deadlines/planTemplateDeadline';
import type { Profile } from '../profile/registry';

export const PROCEDURE_STATES = ['todo', 'in_progress', 'done', 'abandoned'] as const;
export const MAX_NOTES_LENGTH = 5_000;

const stepSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  /** The official page on which the step is carried out or explained. */
  url: z.string().optional(),
  done: z.boolean(),
});

export const procedureSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  title: z.string(),
  benefitCode: z.string().nullable(),
  claimId: z.string().nullable(),
  state: z.enum(PROCEDURE_STATES),
  steps: z.array(stepSchema),
  /** The labels of the checklist; its ticks are stored under `getChecklistKey`. */
  documents: z.array(z.string()),
  notes: z.string(),
  /** The benefit's deadline templates that the user has declined. */
  declinedTemplateIds: z.array(z.string()),
});

export type Procedure = z.infer<typeof procedureSchema>;
export type ProcedureState = Procedure['state'];
export type ProcedureStep = z.infer<typeof stepSchema>;

/** A procedure to create. There is at most one per `benefitCode` and per `claimId`. */
export interface ProcedurePlan {
  title: string;
  benefitCode?: string;
  claimId?: string;
  steps?: Omit<ProcedureStep, 'done'>[];
  documents?: string[];
  deadlines?: DeadlinePlan[];
}

export const buildProcedure = (
  plan: ProcedurePlan,
  record: Pick<Procedure, 'id' | 'createdAt'>
): Procedure => ({
  ...record,
  updatedAt: record.createdAt,
  title: plan.title,
  benefitCode: plan.benefitCode ?? null,
  claimId: plan.claimId ?? null,
  state: 'todo',
  steps: (plan.steps ?? []).map(step => ({ ...step, done: false })),
  documents: plan.documents ?? [],
  notes: '',
  declinedTemplateIds: [],
});

export const planBenefitProcedure = (
  benefitCode: string,
  benefit: Benefit,
  profile: Profile,
  today: string
): ProcedurePlan => ({
  title: benefit.title,
  benefitCode,
  steps: benefit.procedureSteps.map((step, index) => ({ ...step, id: getStepId(index) })),
  documents: benefit.documents,
  deadlines: [
    ...planDatedDeadlines(benefit.deadlines, today),
    ...planProfileDeadlines(benefit.deadlines, profile, today),
  ],
});

/** Lists the templates that need an event date and that the user has neither added nor declined. */
export const listProposedTemplates = (
  procedure: Procedure,
  deadlines: Deadline[],
  templates: DeadlineTemplate[]
): EventTemplate[] =>
  templates
    .filter(template => template.kind === 'after_event')
    .filter(({ id }) => !procedure.declinedTemplateIds.includes(id))
    .filter(({ id }) => !deadlines.some(deadline => deadline.sourceKey === id));

export const findPlannedProcedure = (
  procedures: Procedure[],
  { benefitCode, claimId }: Pick<ProcedurePlan, 'benefitCode' | 'claimId'>
): Procedure | undefined =>
  procedures.find(
    procedure => procedure.benefitCode === benefitCode || procedure.claimId === claimId
  );

/** A benefit's ticks are keyed by its code, so that they exist before its procedure does. */
export const getChecklistKey = (procedure: Procedure): string =>
  procedure.benefitCode ?? procedure.id;

/** Ticking a step starts a procedure that was still to do. */
export const setStepDone = (procedure: Procedure, stepId: string, done: boolean): Procedure => ({
  ...procedure,
  state: done && procedure.state === 'todo' ? 'in_progress' : procedure.state,
  steps: procedure.steps.map(step => (step.id === stepId ? { ...step, done } : step)),
});

export const isProcedureUnfinished = ({ state }: Procedure): boolean =>
  state === 'todo' || state === 'in_progress';

/** A benefit that was granted still has declarations and renewals; a settled claim has nothing. */
export const isProcedureReminding = ({ state, claimId }: Procedure): boolean =>
  state !== 'abandoned' && !(state === 'done' && claimId !== null);

/** Lists the deadlines that are still to be met, which are the ones reminded. */
export const listOpenDeadlines = (procedures: Procedure[], deadlines: Deadline[]): Deadline[] => {
  const procedureIds = new Set(procedures.filter(isProcedureReminding).map(({ id }) => id));
  return deadlines.filter(deadline => !deadline.done && procedureIds.has(deadline.procedureId));
};
