import { toggleDeadline } from '../../../src/domain/deadlines/deadline';
import {
  planDatedDeadlines,
  planEventDeadline,
  planProfileDeadlines,
} from '../../../src/domain/deadlines/planTemplateDeadline';
import { readDeadlineForm } from '../../../src/domain/deadlines/readDeadlineForm';
import { EMPTY_PROFILE } from '../../../src/domain/profile/registry';
import { createDeadline, QUARTERLY } from './deadlineFactories';

const TODAY = '2027-01-10';
const TEMPLATE = { id: 'window', label: 'Faire la demande' };
const EVENT_TEMPLATE = { ...TEMPLATE, kind: 'after_event', eventLabel: 'Date' } as const;
const FORM = {
  label: 'Appeler',
  dueDate: '15/01/2027',
  remindDaysBefore: '3',
  repeatEveryMonths: 0,
};

describe('toggleDeadline', () => {
  it('ticks a one-off deadline', () => {
    expect(toggleDeadline(createDeadline(), TODAY).done).toBe(true);
  });

  it('moves a recurring deadline on, without drifting after February', () => {
    const deadline = createDeadline({ dueDate: '2027-02-28', recurrence: QUARTERLY });

    expect(toggleDeadline(deadline, TODAY)).toMatchObject({ dueDate: '2027-05-30', done: false });
  });

  it('skips the occurrences that have passed', () => {
    const deadline = createDeadline({ dueDate: '2026-11-30', recurrence: QUARTERLY });

    expect(toggleDeadline(deadline, '2027-06-15').dueDate).toBe('2027-08-30');
  });
});

describe('deadline templates', () => {
  it('leaves out a fixed date that has passed', () => {
    expect(planDatedDeadlines([{ ...TEMPLATE, kind: 'fixed', date: '2027-01-09' }], TODAY)).toEqual(
      []
    );
  });

  it.each([
    [1, 10, '2027-01-10'],
    [1, 9, '2028-01-09'],
    [2, 29, '2027-02-28'],
  ])('plans the yearly date %i-%i on %s', (month, day, dueDate) => {
    expect(planDatedDeadlines([{ ...TEMPLATE, kind: 'yearly', month, day }], TODAY)).toMatchObject([
      { dueDate, recurrence: { everyMonths: 12 } },
    ]);
  });

  it.each([
    ['2027-01-31', '2027-01-31'],
    ['2028-02-01', '2028-02-29'],
    ['2027-12-15', '2027-12-31'],
  ])('plans the end of the month of %s on %s', (today, dueDate) => {
    expect(planDatedDeadlines([{ ...TEMPLATE, kind: 'month_end' }], today)).toMatchObject([
      { dueDate },
    ]);
  });

  it.each([
    ['takes the event date from the profile', ['job_loss'], ['2027-12-31']],
    ['ignores the date of a situation that was unticked', [], []],
  ])('%s', (_, situations, expectedDates) => {
    const template = { ...EVENT_TEMPLATE, eventField: 'jobLossDate', offset: { months: 12 } };
    const profile = {
      ...EMPTY_PROFILE,
      employment: 'employed',
      situations,
      jobLossDate: '2026-12-31',
    };

    const plans = planProfileDeadlines([template], profile, TODAY);

    expect(plans.map(({ dueDate }) => dueDate)).toEqual(expectedDates);
  });

  it('counts from the start of the month, whatever the day of the event', () => {
    const template = { ...EVENT_TEMPLATE, isFromMonthStart: true, offset: { months: 3, days: 24 } };

    expect(planEventDeadline(template, '2027-01-12', TODAY).dueDate).toBe('2027-04-25');
  });

  it('links a deadline to the step that meets it', () => {
    const template = { ...TEMPLATE, kind: 'month_end', stepIndex: 1 };

    expect(planDatedDeadlines([template], TODAY)).toMatchObject([{ stepId: 'step_1' }]);
  });

  it('plans a deadline before its event', () => {
    const template = { ...EVENT_TEMPLATE, offset: { months: -2 } };

    expect(planEventDeadline(template, '2027-04-30', TODAY).dueDate).toBe('2027-02-28');
  });

  it('starts a recurring deadline at its next occurrence', () => {
    const template = { ...EVENT_TEMPLATE, offset: { months: 3 }, repeatEveryMonths: 3 };

    expect(planEventDeadline(template, '2026-05-05', TODAY).dueDate).toBe('2027-02-05');
  });
});

describe('readDeadlineForm', () => {
  it.each([
    [{ label: ' ' }, { label: 'label_empty' }],
    [{ dueDate: '31/06/2027' }, { dueDate: 'date_impossible' }],
    [{ dueDate: '15/01/2026' }, { dueDate: 'date_past' }],
    [{ remindDaysBefore: '-1' }, { remindDaysBefore: 'days_invalid' }],
    [{ remindDaysBefore: '366' }, { remindDaysBefore: 'days_invalid' }],
  ])('refuses %j', (values, errors) => {
    expect(readDeadlineForm({ ...FORM, ...values }, TODAY)).toEqual({ isValid: false, errors });
  });

  it('lets an overdue deadline be renamed, and keeps its recurrence', () => {
    const deadline = createDeadline({ dueDate: '2027-02-28', recurrence: QUARTERLY });
    const form = { ...FORM, dueDate: '28/02/2027', repeatEveryMonths: 3 };

    expect(readDeadlineForm(form, '2027-03-05', deadline)).toMatchObject({
      values: { label: 'Appeler', recurrence: QUARTERLY },
    });
  });
});
