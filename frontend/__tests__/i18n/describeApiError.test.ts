import { describeApiError } from '../../src/i18n/describeApiError';
import { ApiError } from '../../src/services/api/apiError';

it.each([
  [40, 'une minute'],
  [3600, '60 minutes'],
  [3601, '2 heures'],
])('rounds a delay of %i s up to %s', (retryAfterSeconds, expectedDelay) => {
  const message = describeApiError(new ApiError('rate_limited', { retryAfterSeconds }));

  expect(message).toBe(`Trop de demandes. Réessayez dans ${expectedDelay}.`);
});

it('describes a code that is newer than the app', () => {
  expect(describeApiError(new ApiError('future_code'))).toMatch(/n’a pas abouti/);
});
