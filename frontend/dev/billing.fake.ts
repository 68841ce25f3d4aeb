import type { BillingService } from '../src/services/billingService';
import type { Services } from '../src/services/services';

export const createFakeBilling = (_clock: Services['clock']): BillingService => ({});
