import type { Services } from '../services/services';
import { clearUserStores } from './userStores';

export type DataKind = 'records' | 'reminders' | 'files';

/** Tries every deletion, and resolves to the kinds of data that remain. */
export const deleteAllData = async (services: Services): Promise<DataKind[]> => {
  // The server's topics hold no personal text and expire, so a failure here does not matter.
  services.assistant.deleteTopics().catch(() => {});

  const deletions: [DataKind, () => Promise<void>][] = [
    ['records', () => clearUserStores(services.storage)],
    ['reminders', () => services.notifications.cancelAll()],
    ['files', () => services.documents.deleteGeneratedFiles()],
  ];
  const remainingKinds: DataKind[] = [];
  for (const [kind, deleteData] of deletions) {
    await deleteData().catch(() => remainingKinds.push(kind));
  }
  return remainingKinds;
};
