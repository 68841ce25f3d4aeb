import { DateTime, type DurationLike } from 'luxon';

export const PARIS_ZONE = 'Europe/Paris';

const toIsoDate = (dateTime: DateTime): string => {
  const isoDate = dateTime.toISODate();
  if (isoDate === null) throw new RangeError(`invalid date: ${dateTime.invalidExplanation}`);
  return isoDate;
};

/** Returns the ISO calendar date of `time` in Europe/Paris. */
export const getParisDate = (time: DateTime): string => toIsoDate(time.setZone(PARIS_ZONE));

/** Adding months keeps the day, or takes the last day of a shorter month (CPC article 641). */
export const addToDate = (isoDate: string, duration: DurationLike): string =>
  toIsoDate(DateTime.fromISO(isoDate, { zone: 'utc' }).plus(duration));
