import type { DateTime } from 'luxon';

import {
  addUsedTopic,
  entitlementSchema,
  FREE_TOPIC_LIMIT,
  getActivePlan,
  getMonthKey,
  INITIAL_ENTITLEMENT,
  type Entitlement,
  type PaidPlan,
} from '../domain/quota/entitlement';
import type { Services } from '../services/services';
import { createPersistedStore } from './createPersistedStore';

type PurchaseServices = Pick<Services, 'billing' | 'clock' | 'entitlements'>;

/** The last entitlement known from the server, which the app shows offline. */
export const useEntitlementStore = createPersistedStore({
  name: 'entitlement',
  schema: entitlementSchema,
  initialState: INITIAL_ENTITLEMENT,
});

// Increases with each change and each refresh, so that a slow response never replaces newer data.
let revision = 0;

const updateEntitlement = (changes: Partial<Entitlement>): void => {
  revision += 1;
  useEntitlementStore.setState(changes);
};

/** Call it when the server has created a topic. */
export const recordUsedTopic = (now: DateTime): void =>
  updateEntitlement(addUsedTopic(useEntitlementStore.getState(), now));

/** Call it when the server answers `quota_exceeded`. */
export const recordExhaustedQuota = (now: DateTime): void =>
  updateEntitlement({
    ...INITIAL_ENTITLEMENT,
    topicsUsed: FREE_TOPIC_LIMIT,
    monthKey: getMonthKey(now),
  });

/** A signed-in user's purchases belong to the account, and leave the phone with the session. */
export const discardPlan = (): void => updateEntitlement({ plan: 'free', expiresAt: null });

/** Never rejects: after a failure, the last known entitlement stays in use. */
export const refreshEntitlement = async ({
  entitlements,
}: Pick<Services, 'entitlements'>): Promise<void> => {
  const requestRevision = ++revision;
  const entitlement = await entitlements.fetchEntitlement().catch(() => null);
  if (entitlement && requestRevision === revision) updateEntitlement(entitlement);
};

const hasActivePlan = ({ clock }: PurchaseServices): boolean =>
  getActivePlan(useEntitlementStore.getState(), clock.getCurrentTime()) !== null;

/** Resolves to whether a plan is active after the server has seen `receipt`. */
const submitReceipt = async (
  services: PurchaseServices,
  receipt: string | null
): Promise<boolean> => {
  if (receipt !== null) updateEntitlement(await services.entitlements.verifyReceipt({ receipt }));
  return hasActivePlan(services);
};

/** Recovers a renewal or an interrupted verification, then refreshes. Never rejects. */
export const synchronizePurchases = async (services: PurchaseServices): Promise<void> => {
  try {
    await submitReceipt(services, await services.billing.currentReceipt());
  } catch {
    // The next launch submits the receipt again.
  }
  await refreshEntitlement(services);
};

/** Resolves to false if the user cancels. */
export const purchasePlan = async (
  services: PurchaseServices,
  planId: PaidPlan
): Promise<boolean> => {
  const { billing, entitlements } = services;
  // Nobody is charged while the server is unreachable, or for a plan that they already have.
  updateEntitlement(await entitlements.fetchEntitlement());
  if (hasActivePlan(services)) return true;

  const receipt = (await billing.currentReceipt()) ?? (await billing.purchase(planId));
  return submitReceipt(services, receipt);
};

/** Resolves to false if there is nothing to restore. */
export const restorePurchases = async (services: PurchaseServices): Promise<boolean> => {
  updateEntitlement(await services.entitlements.fetchEntitlement());
  return submitReceipt(services, await services.billing.restore());
};
