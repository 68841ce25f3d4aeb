import { create } from 'zustand';

import type { Release } from '../domain/content/releaseSchema';
import { acceptRelease } from '../domain/rules/acceptRelease';
import bundledRelease from '../generated/bundledRelease.json';
import { readCachedRelease, writeCachedRelease } from '../services/contentCache';
import type { KeyValueStorage, Services } from '../services/services';

/** `npm run content:build` validates the bundled release, so the app does not. */
export const useContentStore = create(() => ({ release: bundledRelease as unknown as Release }));

export const useRelease = (): Release => useContentStore(state => state.release);

const isNewerThanCurrent = (publishedAt: string): boolean =>
  Date.parse(publishedAt) > Date.parse(useContentStore.getState().release.publishedAt);

/** Never rejects: an unreadable cache leaves the bundled release in use. */
export const loadCachedContent = async (storage: KeyValueStorage): Promise<void> => {
  const release = await readCachedRelease(storage, isNewerThanCurrent).catch(() => null);
  if (release) useContentStore.setState({ release });
};

/** Never rejects: after a network failure or an invalid release, the current one stays in use. */
export const refreshContent = async ({
  content,
  storage,
}: Pick<Services, 'content' | 'storage'>): Promise<void> => {
  try {
    const download = await content.fetchRelease(useContentStore.getState().release.rulesetVersion);
    if (download === null) return;

    const check = acceptRelease(download);
    if (!check.isValid || !isNewerThanCurrent(check.release.publishedAt)) return;
    useContentStore.setState({ release: check.release });
    await writeCachedRelease(storage, check.release);
  } catch {
    // The next launch or publication hint tries again.
  }
};
