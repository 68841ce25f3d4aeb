export type BillingService = object;

export const createUnavailableBilling = (): BillingService => ({});
