import { useEffect } from 'react';

import { refreshContent } from '../../stores/contentStore';
import { refreshEntitlement, synchronizePurchases } from '../../stores/entitlementStore';
import { watchSession } from '../../stores/sessionStore';
import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useServices';
import { useLiveUpdates } from './useLiveUpdates';

/** Keeps the session, the entitlement and the content in step with the server. Mounted once. */
export const useAccountSync = (): void => {
  const services = useServices();

  useEffect(() => {
    synchronizePurchases(services);
    return watchSession(services);
  }, [services]);

  useOnForeground(() => {
    refreshEntitlement(services);
    refreshContent(services);
  });

  useLiveUpdates();
};
