import { isAxiosError } from 'axios';

import type { components } from '../../generated/api';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** `connection_needed` covers no network, a timeout, an unreadable response and a failing server. */
export type ApiErrorCode =
  Exclude<ErrorResponse['code'], 'server_error' | 'service_unavailable'> | 'connection_needed';

/** The only error with which an API service rejects. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, details: { status?: number; retryAfterSeconds?: number } = {}) {
    super(`API request failed with ${code}`);
    this.code = code;
    this.status = details.status;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) return error;

  const response = isAxiosError<ErrorResponse | null>(error) ? error.response : undefined;
  const code = response?.data?.code;
  const isSpecific = code && code !== 'server_error' && code !== 'service_unavailable';
  return new ApiError(isSpecific ? code : 'connection_needed', {
    status: response?.status,
    retryAfterSeconds: Number(response?.headers['retry-after']) || undefined,
  });
};
