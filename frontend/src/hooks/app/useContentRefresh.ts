import { useEffect } from 'react';

import { refreshContent } from '../../stores/contentStore';
import { useServices } from '../useServices';

export const useContentRefresh = (): void => {
  const services = useServices();

  useEffect(() => {
    refreshContent(services);
  }, [services]);
};
