import { useEffect, useState } from 'react';

import type { Offer } from '../../services/billingService';
import { useServices } from '../useServices';

type OffersState = { status: 'loading' | 'failed' } | { status: 'loaded'; offers: Offer[] };

export const useOffers = (): OffersState & { reload: () => void } => {
  const { billing } = useServices();
  const [state, setState] = useState<OffersState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getOffers().then(
      offers => setState({ status: 'loaded', offers }),
      () => setState({ status: 'failed' })
    );
  }, [billing, isLoading]);

  return { ...state, reload: () => setState({ status: 'loading' }) };
};
