import { z } from 'zod';

import { createPersistedStore } from '../../src/stores/createPersistedStore';
import { retryFailedSaves, useSaveStatusStore } from '../../src/stores/saveStatusStore';
import { createMemoryStorage } from '../support/fakeServices';

const KEY = 'pecule:user:counter';

const createCounterStore = (migrations = []) =>
  createPersistedStore({
    name: 'counter',
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
    migrations,
  });
const flushWrites = () => jest.advanceTimersByTimeAsync(0);
const readStoredCount = storage => JSON.parse(storage.values.get(KEY)).state.count;

beforeEach(() => useSaveStatusStore.setState({ failedSaves: [] }));

it('restores a change after a restart', async () => {
  const storage = createMemoryStorage();
  const store = createCounterStore();
  await store.persistence.load(storage);
  store.setState({ count: 3 });
  await flushWrites();

  const restartedStore = createCounterStore();
  await restartedStore.persistence.load(storage);

  expect(restartedStore.getState()).toEqual({ count: 3 });
});

it('migrates a state of an earlier format version', async () => {
  const storage = createMemoryStorage({ [KEY]: '{"version":1,"state":{"total":7}}' });
  const store = createCounterStore([state => ({ count: state.total })]);

  await store.persistence.load(storage);

  expect(store.getState()).toEqual({ count: 7 });
});

it.each([
  ['truncated', '{"version":1,"state":{"cou'],
  ['of the wrong shape', '{"version":1,"state":{"count":"3"}}'],
  ['from a later release', '{"version":2,"state":{"count":3}}'],
])('never overwrites a value that is %s', async (_, text) => {
  const storage = createMemoryStorage({ [KEY]: text });
  const store = createCounterStore();
  await expect(store.persistence.load(storage)).rejects.toThrow();

  store.setState({ count: 1 });
  await flushWrites();

  expect(storage.values.get(KEY)).toBe(text);
});

it('keeps the last change when an earlier write is slow', async () => {
  const storage = createMemoryStorage();
  const store = createCounterStore();
  await store.persistence.load(storage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 100));
    storage.values.set(key, value);
  });

  store.setState({ count: 1 });
  await flushWrites();
  store.setState({ count: 2 });
  await jest.advanceTimersByTimeAsync(200);

  expect(readStoredCount(storage)).toBe(2);
});

describe('when the storage is full', () => {
  const failOneSave = async () => {
    const storage = createMemoryStorage();
    const store = createCounterStore();
    await store.persistence.load(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    store.setState({ count: 5 });
    await flushWrites();
    return storage;
  };

  it('reports the failed save', async () => {
    await failOneSave();

    expect(useSaveStatusStore.getState().failedSaves).toHaveLength(1);
  });

  it('saves the change on a retry', async () => {
    const storage = await failOneSave();

    retryFailedSaves();
    await flushWrites();

    expect(readStoredCount(storage)).toBe(5);
    expect(useSaveStatusStore.getState().failedSaves).toEqual([]);
  });
});
