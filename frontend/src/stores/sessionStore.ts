import { create } from 'zustand';

import type { Services } from '../services/services';
import { discardPlan, refreshEntitlement } from './entitlementStore';

interface SessionState {
  /** False until the keychain has been read. */
  isLoaded: boolean;
  email: string | null;
}

/** Mirrors the keychain's session, without its token. */
export const useSessionStore = create<SessionState>(() => ({ isLoaded: false, email: null }));

/** Loads the session and follows its changes until the returned function is called. */
export const watchSession = (services: Pick<Services, 'auth' | 'entitlements'>): (() => void) => {
  services.auth
    .getEmail()
    .catch(() => null)
    .then(email => useSessionStore.setState({ isLoaded: true, email }));

  return services.auth.subscribeToEmail(email => {
    useSessionStore.setState({ email });
    if (email === null) discardPlan();
    refreshEntitlement(services);
  });
};
