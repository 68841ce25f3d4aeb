import { loadCachedContent, refreshContent, useContentStore } from '../../src/stores/contentStore';
import { createMemoryStorage } from '../support/fakeServices';

const BUNDLED_RELEASE = useContentStore.getState().release;
const NEW_RELEASE = {
  ...BUNDLED_RELEASE,
  rulesetVersion: 'new',
  publishedAt: '2099-01-01T00:00:00Z',
};

const getVersion = () => useContentStore.getState().release.rulesetVersion;
const download = (release, storage = createMemoryStorage()) =>
  refreshContent({ storage, content: { fetchRelease: async () => release } });
const restart = async storage => {
  useContentStore.setState({ release: BUNDLED_RELEASE });
  await loadCachedContent(storage);
};

beforeEach(() => useContentStore.setState({ release: BUNDLED_RELEASE }));

it('opens a downloaded release from the cache after a restart', async () => {
  const storage = createMemoryStorage();
  await download(NEW_RELEASE, storage);

  await restart(storage);

  expect(useContentStore.getState().release).toEqual(NEW_RELEASE);
});

it.each([
  ['a truncated body', '{"schemaVersion":1,"rules'],
  ['a later schema version', { ...NEW_RELEASE, schemaVersion: 2 }],
  ['a release without its parameters', { ...NEW_RELEASE, parameters: {} }],
  ['an older release', { ...NEW_RELEASE, publishedAt: '2020-01-01T00:00:00Z' }],
])('keeps the current release after downloading %s', async (_, release) => {
  await download(release);

  expect(getVersion()).toBe(BUNDLED_RELEASE.rulesetVersion);
});

it('keeps the current release when the server is unreachable', async () => {
  const content = { fetchRelease: () => Promise.reject(new Error('timeout')) };

  await refreshContent({ storage: createMemoryStorage(), content });

  expect(getVersion()).toBe(BUNDLED_RELEASE.rulesetVersion);
});

it('uses a downloaded release even when it cannot be cached', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await download(NEW_RELEASE, storage);

  expect(getVersion()).toBe('new');
});

it.each(['manifest', 'benefits'])(
  'falls back to the bundled release when the cached %s is corrupt',
  async key => {
    const storage = createMemoryStorage();
    await download(NEW_RELEASE, storage);
    storage.values.set(`pecule:content:${key}`, '{}');

    await restart(storage);

    expect(getVersion()).toBe(BUNDLED_RELEASE.rulesetVersion);
  }
);

it('ignores a release cached by an earlier engine version', async () => {
  const storage = createMemoryStorage();
  await download(NEW_RELEASE, storage);
  const manifest = JSON.parse(storage.values.get('pecule:content:manifest')!);
  storage.values.set('pecule:content:manifest', JSON.stringify({ ...manifest, engineVersion: 0 }));

  await restart(storage);

  expect(getVersion()).toBe(BUNDLED_RELEASE.rulesetVersion);
});

it('never mixes two releases when the app is killed while caching', async () => {
  const storage = createMemoryStorage();
  await download(NEW_RELEASE, storage);
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('killed'));
  await download(
    { ...NEW_RELEASE, rulesetVersion: 'newer', publishedAt: '2099-02-01T00:00:00Z' },
    storage
  );

  await restart(storage);

  expect(getVersion()).toBe(BUNDLED_RELEASE.rulesetVersion);
});
