import type { AxiosInstance, AxiosResponse } from 'axios';

import { entitlementSchema, type Entitlement } from '../../domain/quota/entitlement';
import type { components } from '../../generated/api';
import { ApiError } from './apiError';

type Schemas = components['schemas'];

/** The entitlement is stored, so an unexpected body must not reach the store. */
const parseEntitlement = ({ data }: AxiosResponse<Schemas['Entitlement']>): Entitlement => {
  if (!entitlementSchema.safeParse(data).success) throw new ApiError('connection_needed');
  return data;
};

export const createEntitlementService = (httpClient: AxiosInstance) => ({
  fetchEntitlement: (): Promise<Entitlement> =>
    httpClient.get('/entitlement').then(parseEntitlement),

  verifyReceipt: (body: Schemas['ReceiptRequest']): Promise<Entitlement> =>
    httpClient.post('/entitlement/verify', body).then(parseEntitlement),
});
