import type { Services } from '../services/services';

export type RecordServices = Pick<Services, 'clock' | 'ids'>;

export const getTimestamp = ({ clock }: RecordServices): string =>
  clock.getCurrentTime().toJSDate().toISOString();

export const createRecordFields = (services: RecordServices) => ({
  id: services.ids.generateId(),
  createdAt: getTimestamp(services),
});

/** Applies `update` to the records that `isTarget` selects, and sets their `updatedAt`. */
export const updateRecords = <Entry extends { updatedAt: string }>(
  services: RecordServices,
  records: Entry[],
  isTarget: (record: Entry) => boolean,
  update: (record: Entry) => Entry
): Entry[] =>
  records.map(record =>
    isTarget(record) ? { ...update(record), updatedAt: getTimestamp(services) } : record
  );
