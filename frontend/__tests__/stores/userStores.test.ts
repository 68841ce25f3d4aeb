import { deleteAllData } from '../../src/stores/deleteAllData';
import { saveAnswers, useProfileStore } from '../../src/stores/profileStore';
import { useSaveStatusStore } from '../../src/stores/saveStatusStore';
import { archiveUnreadableStores, loadUserStores } from '../../src/stores/userStores';
import { createFakeServices, createMemoryStorage } from '../support/fakeServices';

const PROFILE_KEY = 'pecule:user:profile';
const CORRUPT_PROFILE = '{"version":1,"state":{"profile":{"birthName":"Marqueur';

const flushWrites = () => jest.advanceTimersByTimeAsync(0);
const createServices = storage =>
  createFakeServices({
    storage,
    assistant: { deleteTopics: jest.fn().mockRejectedValue(new Error('offline')) },
  });

describe('with an unreadable profile', () => {
  it('reports the failure', async () => {
    expect(await loadUserStores(createMemoryStorage({ [PROFILE_KEY]: CORRUPT_PROFILE }))).toBe(
      false
    );
  });

  it('keeps a copy when the user continues without it', async () => {
    const storage = createMemoryStorage({ [PROFILE_KEY]: CORRUPT_PROFILE });

    await archiveUnreadableStores(storage);

    expect(storage.values.get(`${PROFILE_KEY}:unreadable`)).toBe(CORRUPT_PROFILE);
    expect(await loadUserStores(storage)).toBe(true);
  });

  it('leaves it in place and warns when the copy cannot be written', async () => {
    const storage = createMemoryStorage({ [PROFILE_KEY]: CORRUPT_PROFILE });
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await archiveUnreadableStores(storage);
    saveAnswers({ city: 'Lyon' });
    await flushWrites();

    expect(storage.values.get(PROFILE_KEY)).toBe(CORRUPT_PROFILE);
    expect(useSaveStatusStore.getState().failedSaves.map(save => save.key)).toContain(PROFILE_KEY);
  });
});

describe('deleteAllData', () => {
  it('erases the profile and its archived copy, even offline', async () => {
    const storage = createMemoryStorage({ [PROFILE_KEY]: CORRUPT_PROFILE });
    await archiveUnreadableStores(storage);
    saveAnswers({ birthName: 'Marqueur' });

    const remainingKinds = await deleteAllData(createServices(storage));
    await flushWrites();

    expect(remainingKinds).toEqual([]);
    expect(useProfileStore.getState().profile.birthName).toBeNull();
    expect([...storage.values.values()].join()).not.toContain('Marqueur');
  });

  it('names what could not be deleted, and deletes the rest', async () => {
    const services = createServices(createMemoryStorage());
    jest.spyOn(services.notifications, 'cancelAll').mockRejectedValue(new Error('native failure'));

    expect(await deleteAllData(services)).toEqual(['reminders']);
    expect(services.documents.deleteGeneratedFiles).toHaveBeenCalled();
  });
});
