import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const useOnboardingStore = createPersistedStore({
  name: 'onboarding',
  schema: z.object({ isCompleted: z.boolean() }),
  initialState: { isCompleted: false },
});

export const completeOnboarding = (): void => useOnboardingStore.setState({ isCompleted: true });
