import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useLockStore = createPersistedStore({
  name: 'lock',
  schema: z.object({ isEnabled: z.boolean().default(false) }),
  initialState: { isEnabled: false },
});

export const setLockEnabled = (isEnabled: boolean): void => useLockStore.setState({ isEnabled });
