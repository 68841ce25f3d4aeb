import type { PaidPlan } from '../domain/quota/entitlement';

export interface Offer {
  planId: PaidPlan;
  /** The full price with its currency, as the store formats it. */
  price: string;
}

/** The store's side of a purchase. Only the server turns a receipt into a plan. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  /** Resolves to the receipt, or to null if the user cancels. */
  purchase(planId: PaidPlan): Promise<string | null>;
  /** Asks the store account for its unexpired purchase. Resolves to null without one. */
  restore(): Promise<string | null>;
  /** The receipt of the unexpired purchase that this phone knows of, read without any prompt. */
  currentReceipt(): Promise<string | null>;
}

/** The release has no store adapter, so it sells nothing. */
export const createUnavailableBilling = (): BillingService => ({
  getOffers: async () => [],
  purchase: async planId => {
    throw new Error(`plan ${planId} has no offer`);
  },
  restore: async () => null,
  currentReceipt: async () => null,
});
