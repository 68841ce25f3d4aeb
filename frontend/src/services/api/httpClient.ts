import { create, isAxiosError, type AxiosInstance } from 'axios';

import { toApiError } from './apiError';
import type { Credentials } from './credentials';

const TIMEOUT_MS = 8000;

export const formatAuthorization = (token: string): string => `Bearer ${token}`;

const attachCredentials = (httpClient: AxiosInstance, credentials: Credentials): void => {
  httpClient.interceptors.request.use(async config => {
    const session = await credentials.getSession();
    config.headers.set('X-Installation-Id', await credentials.getInstallationId());
    if (session) config.headers.setAuthorization(formatAuthorization(session.token), false);
    return config;
  });

  // A refused token is discarded, and the request is repeated signed out.
  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
    const refusedAuthorization = config?.headers.get('Authorization');
    if (!config || !refusedAuthorization) throw error;

    const session = await credentials.getSession();
    if (session && formatAuthorization(session.token) !== refusedAuthorization) throw error;
    if (session) await credentials.setSession(null);
    config.headers.delete('Authorization');
    return httpClient.request(config);
  });
};

/** Rejects with ApiError only. Without `credentials`, requests identify neither phone nor user. */
export const createHttpClient = (apiUrl: string, credentials?: Credentials): AxiosInstance => {
  const httpClient = create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    // A truncated body or a captive portal's page rejects instead of resolving to a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  if (credentials) attachCredentials(httpClient, credentials);
  httpClient.interceptors.response.use(undefined, error => Promise.reject(toApiError(error)));
  return httpClient;
};
