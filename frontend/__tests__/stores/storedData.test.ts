import { useClaimStore } from '../../src/stores/claimStore';
import { useDailyAnswerStore } from '../../src/stores/dailyAnswerStore';
import { useDraftStore } from '../../src/stores/draftStore';
import { useEntitlementStore } from '../../src/stores/entitlementStore';
import { useFollowUpStore } from '../../src/stores/followUpStore';
import { useLockStore } from '../../src/stores/lockStore';
import { useOnboardingStore } from '../../src/stores/onboardingStore';
import { useProcedureStore } from '../../src/stores/procedureStore';
import { useProfileStore } from '../../src/stores/profileStore';
import { useTopicStore } from '../../src/stores/topicStore';
import { loadUserStores } from '../../src/stores/userStores';
// Written by the first release, after every feature was used. Phones hold data of this shape:
// when this test fails, add a migration to the store and never edit the fixture.
import storedData from '../fixtures/storedDataV1.json';
import { createMemoryStorage } from '../support/fakeServices';

const STORES = [
  useClaimStore,
  useDailyAnswerStore,
  useDraftStore,
  useEntitlementStore,
  useFollowUpStore,
  useLockStore,
  useOnboardingStore,
  useProcedureStore,
  useProfileStore,
  useTopicStore,
];

const createStorage = () =>
  createMemoryStorage(
    Object.fromEntries(
      Object.entries(storedData).map(([key, value]) => [key, JSON.stringify(value)])
    )
  );

describe('data stored by the first release', () => {
  it('opens', async () => {
    expect(await loadUserStores(createStorage())).toBe(true);
  });

  it.each(Object.keys(storedData))('keeps every value of %s', async key => {
    await loadUserStores(createStorage());

    const store = STORES.find(({ persistence }) => persistence.key === key);
    expect(store.getState()).toMatchObject(storedData[key].state);
  });
});
