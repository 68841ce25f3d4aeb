import { addToDate } from '../calendar';
import type { DeadlineTemplate } from '../content/deadlineTemplateSchema';
import type { Profile } from '../profile/registry';
import { getActiveProfile } from '../profile/resolveAnswers';
import type { DeadlinePlan, Recurrence } from './deadline';
import { findOccurrenceFrom } from './recurrence';

export type EventTemplate = Extract<DeadlineTemplate, { kind: 'after_event' }>;

/** A one-off window or renewal needs time to gather documents. */
const ONE_OFF_REMIND_DAYS_BEFORE = 14;
/** A leap year, so that a yearly deadline can fall on 29 February. */
const YEARLY_START_YEAR = 2000;

const getMonthStart = (isoDate: string): string => `${isoDate.slice(0, 7)}-01`;

export const getStepId = (stepIndex: number): string => `step_${stepIndex}`;

const planDeadline = (
  { id, label, stepIndex }: DeadlineTemplate,
  dueDate: string
): DeadlinePlan => ({
  label,
  sourceKey: id,
  stepId: stepIndex === undefined ? null : getStepId(stepIndex),
  dueDate,
});

const planOneOff = (template: DeadlineTemplate, dueDate: string): DeadlinePlan => ({
  ...planDeadline(template, dueDate),
  remindDaysBefore: ONE_OFF_REMIND_DAYS_BEFORE,
});

/** Plans the deadline of `template` from the date that the user gives for its event. */
export const planEventDeadline = (
  template: EventTemplate,
  eventDate: string,
  today: string
): DeadlinePlan => {
  const originDate = template.isFromMonthStart ? getMonthStart(eventDate) : eventDate;
  const startDate = addToDate(originDate, template.offset);
  if (template.repeatEveryMonths === undefined) return planOneOff(template, startDate);

  const recurrence = { startDate, everyMonths: template.repeatEveryMonths };
  const dueDate = findOccurrenceFrom(recurrence, today);
  return { ...planDeadline(template, dueDate), recurrence };
};

/** Plans the deadlines whose event date is already in `profile`, overdue ones included. */
export const planProfileDeadlines = (
  templates: DeadlineTemplate[],
  profile: Profile,
  today: string
): DeadlinePlan[] => {
  const activeProfile = getActiveProfile(profile);
  return templates.flatMap(template => {
    if (template.kind !== 'after_event' || template.eventField === undefined) return [];
    const eventDate = activeProfile[template.eventField];
    return typeof eventDate === 'string' ? [planEventDeadline(template, eventDate, today)] : [];
  });
};

/** Plans the deadlines that need no date from the user, without those that have passed. */
export const planDatedDeadlines = (templates: DeadlineTemplate[], today: string): DeadlinePlan[] =>
  templates.flatMap(template => {
    if (template.kind === 'after_event') return [];
    if (template.kind === 'fixed') {
      return template.date < today ? [] : [planOneOff(template, template.date)];
    }
    if (template.kind === 'month_end') {
      const dueDate = addToDate(getMonthStart(today), { months: 1, days: -1 });
      return [planDeadline(template, dueDate)];
    }
    const dayInJanuary = `${YEARLY_START_YEAR}-01-${String(template.day).padStart(2, '0')}`;
    const startDate = addToDate(dayInJanuary, { months: template.month - 1 });
    const recurrence: Recurrence = { startDate, everyMonths: 12 };
    return [{ ...planOneOff(template, findOccurrenceFrom(recurrence, today)), recurrence }];
  });
