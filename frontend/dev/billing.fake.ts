import type { DateTime, DurationLike } from 'luxon';
import { Platform } from 'react-native';

import type { PaidPlan } from '../src/domain/quota/entitlement';
import type { BillingService, Offer } from '../src/services/billingService';
import type { Services } from '../src/services/services';
import { readSetting } from './browser/settings';

type Mode = 'normal' | 'slow' | 'failure' | 'cancellation' | 'no_offers';

const SLOW_DELAY_MS = 3000;
const DURATIONS: Record<PaidPlan, DurationLike> = { monthly: { months: 1 }, pass7: { days: 7 } };
const OFFERS: Offer[] = [
  { planId: 'monthly', price: '3,99\u00a0€' },
  { planId: 'pass7', price: '1,99\u00a0€' },
];

/** Set by EXPO_PUBLIC_FAKE_BILLING or, in a browser, by the `billing` setting. */
const readConfiguredMode = (): Mode => {
  const defaultMode = (process.env.EXPO_PUBLIC_FAKE_BILLING ?? 'normal') as Mode;
  return Platform.OS === 'web' ? readSetting('billing', defaultMode) : defaultMode;
};

/** An in-memory store, whose receipts only backend/dev/billing.py accepts. Nothing renews. */
export const createFakeBilling = (
  clock: Services['clock'],
  getMode: () => Mode = readConfiguredMode
): BillingService => {
  let lastPurchase: { receipt: string; expiresAt: DateTime } | null = null;

  const simulateStoreRequest = async (): Promise<void> => {
    if (getMode() === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    if (getMode() === 'failure') throw new Error('the fake store is in failure mode');
  };

  const currentReceipt = async (): Promise<string | null> =>
    lastPurchase && lastPurchase.expiresAt > clock.getCurrentTime() ? lastPurchase.receipt : null;

  return {
    currentReceipt,

    async getOffers() {
      await simulateStoreRequest();
      return getMode() === 'no_offers' ? [] : OFFERS;
    },

    async purchase(planId) {
      await simulateStoreRequest();
      if (getMode() === 'cancellation') return null;

      const transactionId = Math.random().toString(36).slice(2);
      const expiresAt = clock.getCurrentTime().toUTC().plus(DURATIONS[planId]);
      lastPurchase = { receipt: `fake|${planId}|${transactionId}|${expiresAt.toISO()}`, expiresAt };
      return lastPurchase.receipt;
    },

    async restore() {
      await simulateStoreRequest();
      return currentReceipt();
    },
  };
};
