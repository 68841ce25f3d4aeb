import { useEffect, useMemo } from 'react';

import type { Release } from '../../domain/content/releaseSchema';
import { buildSheetIndex, searchSheets, type SheetIndex } from '../../domain/sheets/searchSheets';
import { useRelease } from '../../stores/contentStore';

const MIN_QUERY_LENGTH = 2;
/** After the screen transition, and usually before the first keystroke. */
const INDEX_DELAY_MS = 600;

const indexCache = new WeakMap<Release, SheetIndex>();

const getSheetIndex = (release: Release): SheetIndex => {
  const index = indexCache.get(release) ?? buildSheetIndex(release);
  indexCache.set(release, index);
  return index;
};

/** Returns the matching sheet ids, or null while `query` is too short to search for. */
export const useSheetSearch = (query: string): string[] | null => {
  const release = useRelease();

  useEffect(() => {
    const timer = setTimeout(() => getSheetIndex(release), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [release]);

  return useMemo(
    () =>
      query.trim().length < MIN_QUERY_LENGTH ? null : searchSheets(getSheetIndex(release), query),
    [release, query]
  );
};
