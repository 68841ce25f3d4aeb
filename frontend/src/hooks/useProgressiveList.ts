import { useDeferredValue } from 'react';

/** Returns `initialCount` items for the first frame, then all of them in a background render. */
export const useProgressiveList = <Item>(items: Item[], initialCount: number): Item[] => {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
};
