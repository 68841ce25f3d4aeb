import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { refreshContent } from '../../stores/contentStore';
import { refreshEntitlement } from '../../stores/entitlementStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useServices } from '../useServices';

/** Spreads the downloads that follow a publication. */
const MAX_CONTENT_DELAY_MS = 30_000;

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** Refetches on the server's hints, in the foreground only. */
export const useLiveUpdates = (): void => {
  const services = useServices();
  const { isLoaded, email } = useSessionStore();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background'
  );

  // `email` is a dependency because a socket keeps the credentials with which it was opened.
  useEffect(() => {
    if (!isLoaded || isInBackground) return;

    let contentTimer: ReturnType<typeof setTimeout> | undefined;
    return services.updates.subscribe(event => {
      if (event === 'content.published') {
        clearTimeout(contentTimer);
        contentTimer = setTimeout(refreshContent, Math.random() * MAX_CONTENT_DELAY_MS, services);
        return;
      }
      // After `refused`, this request is what discards an ended session.
      refreshEntitlement(services);
      if (event === 'reconnected') refreshContent(services);
    });
  }, [services, isLoaded, isInBackground, email]);
};
