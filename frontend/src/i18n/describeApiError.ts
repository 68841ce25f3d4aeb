import type { ApiError, ApiErrorCode } from '../services/api/apiError';
import account from './fr/account.json';
import { i18n } from './i18n';

// Fails to compile when the server declares a code that has no text.
const MESSAGES: Record<ApiErrorCode, string> = account.apiErrors;

const describeRateLimit = (retryAfterSeconds: number): string => {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? i18n.t('account:retryInMinutes', { count: minuteCount })
    : i18n.t('account:retryInHours', { count: Math.ceil(minuteCount / 60) });
};

/** Returns the French text of an error, including one whose code is newer than this app. */
export const describeApiError = ({ code, retryAfterSeconds }: ApiError): string => {
  if (code === 'rate_limited' && retryAfterSeconds) return describeRateLimit(retryAfterSeconds);
  return code in MESSAGES ? i18n.t(`account:apiErrors.${code}`) : i18n.t('account:unexpectedError');
};
