import { DateTime } from 'luxon';

import { addToDate } from '../calendar';
import { countDaysBetween } from '../elapsedTime';
import type { Deadline } from './deadline';
import { findOccurrenceFrom } from './recurrence';

export const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_REMINDERS = 60;
/** A recurring deadline keeps reminding this many times without the app being opened. */
const MAX_OCCURRENCE_COUNT = 12;

export interface Reminder {
  /** Changes with the due date and the trigger time, so that an outdated reminder is replaced. */
  id: string;
  deadlineId: string;
  procedureId: string;
  dueDate: string;
  triggerTime: DateTime;
}

/** The next 09:00 in the device's zone, and the one before it. */
interface Slots {
  nextDate: string;
  previousTimeMs: number;
}

interface Occurrence {
  deadline: Deadline;
  dueDate: string;
  /** Days from the next slot to the reminder. */
  dayOffset: number;
}

const getSlots = (now: DateTime): Slots => {
  const todaySlot = now.startOf('day').set({ hour: REMINDER_HOUR });
  const nextSlot = todaySlot > now ? todaySlot : todaySlot.plus({ days: 1 });
  return {
    nextDate: nextSlot.toFormat('yyyy-MM-dd'),
    previousTimeMs: nextSlot.minus({ days: 1 }).toMillis(),
  };
};

/**
 * When the requested reminder date has passed, a deadline saved since the previous slot is reminded
 * at the next slot, and any other on its due date. It is thus never silent, nor repeated daily.
 */
const getDayOffset = (deadline: Deadline, dueDate: string, slots: Slots): number => {
  const dueOffset = countDaysBetween(slots.nextDate, dueDate);
  if (dueOffset >= deadline.remindDaysBefore) return dueOffset - deadline.remindDaysBefore;
  return Date.parse(deadline.updatedAt) >= slots.previousTimeMs ? 0 : dueOffset;
};

const findOccurrence = (deadline: Deadline, minDate: string, slots: Slots): Occurrence | null => {
  const dueDate =
    deadline.dueDate >= minDate
      ? deadline.dueDate
      : deadline.recurrence && findOccurrenceFrom(deadline.recurrence, minDate);
  return dueDate ? { deadline, dueDate, dayOffset: getDayOffset(deadline, dueDate, slots) } : null;
};

/** Lists `first` and the occurrences after it, up to `maxDayOffset`. */
const listOccurrences = (first: Occurrence, maxDayOffset: number, slots: Slots): Occurrence[] => {
  const occurrences = [first];
  let last = first;
  while (first.deadline.recurrence && occurrences.length < MAX_OCCURRENCE_COUNT) {
    const next = findOccurrence(first.deadline, addToDate(last.dueDate, { days: 1 }), slots);
    if (next === null || next.dayOffset > maxDayOffset) break;
    occurrences.push(next);
    last = next;
  }
  return occurrences;
};

const keepEarliest = (occurrences: Occurrence[]): Occurrence[] =>
  occurrences
    .sort((first, second) => first.dayOffset - second.dayOffset)
    .slice(0, MAX_SCHEDULED_REMINDERS);

/** Returns the date of the next reminder of `deadline`, or null when no 09:00 is left before it. */
export const findNextReminderDate = (deadline: Deadline, now: DateTime): string | null => {
  const slots = getSlots(now);
  const occurrence = findOccurrence(deadline, slots.nextDate, slots);
  return occurrence && addToDate(slots.nextDate, { days: occurrence.dayOffset });
};

/** Plans the earliest reminders of the open `deadlines`, at 09:00 in the zone of `now`. */
export const planReminders = (deadlines: Deadline[], now: DateTime): Reminder[] => {
  const slots = getSlots(now);
  const firstOccurrences = keepEarliest(
    deadlines.flatMap(deadline => findOccurrence(deadline, slots.nextDate, slots) ?? [])
  );
  const maxDayOffset = firstOccurrences[MAX_SCHEDULED_REMINDERS - 1]?.dayOffset ?? Infinity;
  const occurrences = keepEarliest(
    firstOccurrences.flatMap(first => listOccurrences(first, maxDayOffset, slots))
  );

  const nextSlot = DateTime.fromISO(slots.nextDate, { zone: now.zone }).set({
    hour: REMINDER_HOUR,
  });
  // Zone arithmetic is slow on a phone, and many reminders share a day.
  const triggerTimes = new Map<number, DateTime>();
  return occurrences.map(({ deadline, dueDate, dayOffset }) => {
    const triggerTime = triggerTimes.get(dayOffset) ?? nextSlot.plus({ days: dayOffset });
    triggerTimes.set(dayOffset, triggerTime);
    return {
      id: `${deadline.id}/${dueDate}/${triggerTime.toMillis()}`,
      deadlineId: deadline.id,
      procedureId: deadline.procedureId,
      dueDate,
      triggerTime,
    };
  });
};
