import { DateTime } from 'luxon';

import { addToDate } from '../../../src/domain/calendar';
import type { Deadline } from '../../../src/domain/deadlines/deadline';
import { planReminders } from '../../../src/domain/deadlines/planReminders';
import { createDeadline, QUARTERLY } from './deadlineFactories';

const listTriggerTimes = (
  values: Partial<Deadline>,
  now = '2027-01-10T15:00',
  zone = 'Europe/Paris'
) =>
  planReminders([createDeadline(values)], DateTime.fromISO(now, { zone })).map(reminder =>
    reminder.triggerTime.toISO({ suppressSeconds: true, suppressMilliseconds: true })
  );

describe('planReminders', () => {
  it('reminds at 09:00, three days before by default', () => {
    expect(listTriggerTimes({ dueDate: '2027-01-15' })).toEqual(['2027-01-12T09:00+01:00']);
  });

  it('reminds today when 09:00 is still ahead', () => {
    expect(listTriggerTimes({ dueDate: '2027-01-13' }, '2027-01-10T08:59')).toEqual([
      '2027-01-10T09:00+01:00',
    ]);
  });

  it('keeps 09:00 across a daylight saving change', () => {
    expect(listTriggerTimes({ dueDate: '2027-03-31' })).toEqual(['2027-03-28T09:00+02:00']);
  });

  it('uses the zone of the device', () => {
    expect(listTriggerTimes({}, '2027-01-10T22:00', 'America/Martinique')).toEqual([
      '2027-01-12T09:00-04:00',
    ]);
  });

  it('reminds the next morning of a deadline saved after its reminder date', () => {
    const deadline = { dueDate: '2027-01-12', updatedAt: '2027-01-10T13:00:00.000Z' };

    expect(listTriggerTimes(deadline)).toEqual(['2027-01-11T09:00+01:00']);
  });

  it('reminds on the due date once the reminder date has passed', () => {
    expect(listTriggerTimes({ dueDate: '2027-01-13' })).toEqual(['2027-01-13T09:00+01:00']);
  });

  it('plans no time in the past', () => {
    expect(listTriggerTimes({ dueDate: '2027-01-10' })).toEqual([]);
  });

  it('keeps reminding a recurring deadline that was never ticked', () => {
    const triggerTimes = listTriggerTimes({ dueDate: '2026-11-30', recurrence: QUARTERLY });

    expect(triggerTimes.slice(0, 2)).toEqual(['2027-02-25T09:00+01:00', '2027-05-27T09:00+02:00']);
  });

  it('keeps the 60 earliest reminders, recurring ones included', () => {
    const oneOffs = Array.from({ length: 100 }, (_, index) =>
      createDeadline({
        id: `day-${99 - index}`,
        dueDate: addToDate('2027-02-01', { days: 99 - index }),
      })
    );
    const recurrence = { startDate: '2027-01-20', everyMonths: 1 };
    const monthly = createDeadline({ id: 'monthly', dueDate: '2027-01-20', recurrence });

    const reminders = planReminders([...oneOffs, monthly], DateTime.fromISO('2027-01-10T15:00'));

    expect(reminders).toHaveLength(60);
    expect(reminders.filter(reminder => reminder.deadlineId === 'monthly')).toHaveLength(3);
    expect(reminders.at(-1)?.deadlineId).toBe('day-56');
  });
});
