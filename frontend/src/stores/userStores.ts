import type { KeyValueStorage } from '../services/services';
import { useClaimStore } from './claimStore';
import type { Persistence } from './createPersistedStore';
import { useDailyAnswerStore } from './dailyAnswerStore';
import { useDraftStore } from './draftStore';
import { useEntitlementStore } from './entitlementStore';
import { useFollowUpStore } from './followUpStore';
import { useLockStore } from './lockStore';
import { useOnboardingStore } from './onboardingStore';
import { useProcedureStore } from './procedureStore';
import { useProfileStore } from './profileStore';
import { reportSaveResult } from './saveStatusStore';
import { useTopicStore } from './topicStore';

const ERASABLE_STORES = [
  useProfileStore,
  useProcedureStore,
  useClaimStore,
  useTopicStore,
  useDraftStore,
  useDailyAnswerStore,
  useFollowUpStore,
  useLockStore,
].map(store => store.persistence);

/** The entitlement mirrors the server, which keeps the plan and the topic count after an erasure. */
const ALL_STORES = [
  ...ERASABLE_STORES,
  useEntitlementStore.persistence,
  useOnboardingStore.persistence,
];

const getArchiveKey = (store: Persistence): string => `${store.key}:unreadable`;

const listUnreadableStores = async (storage: KeyValueStorage): Promise<Persistence[]> => {
  const results = await Promise.allSettled(ALL_STORES.map(store => store.load(storage)));
  return ALL_STORES.filter((_, index) => results[index]?.status === 'rejected');
};

/** Resolves to false if any store is unreadable. */
export const loadUserStores = async (storage: KeyValueStorage): Promise<boolean> =>
  (await listUnreadableStores(storage)).length === 0;

/** Copies each unreadable value to an archive key, and only then starts its store empty. */
export const archiveUnreadableStores = async (storage: KeyValueStorage): Promise<void> => {
  const archiveStore = async (store: Persistence): Promise<void> => {
    try {
      await storage.setItem(getArchiveKey(store), (await storage.getItem(store.key)) ?? '');
      await store.clear(storage);
    } catch {
      reportSaveResult(store.key, () => archiveStore(store));
    }
  };
  await Promise.all((await listUnreadableStores(storage)).map(archiveStore));
};

let erasureCount = 0;

/** Lets a request detect an erasure that happened while it was pending. */
export const getErasureCount = (): number => erasureCount;

export const clearUserStores = async (storage: KeyValueStorage): Promise<void> => {
  erasureCount++;
  await Promise.all(ERASABLE_STORES.map(store => store.clear(storage)));
  await Promise.all(ALL_STORES.map(store => storage.removeItem(getArchiveKey(store))));
};
