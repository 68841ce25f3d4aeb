import { useTranslation } from 'react-i18next';

import { describeApiError } from '../../i18n/describeApiError';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import Banner from './Banner';
import OfflineBanner from './OfflineBanner';

interface Props {
  error: unknown;
  onRetry: () => void;
  /** Replaces the message of the offline banner, to say what was kept. */
  offlineMessage?: string;
  /** Shown for an error that does not come from the API. */
  fallbackMessage?: string;
}

/** The failures that the same request can overcome at once. */
const RETRYABLE_CODES: ApiErrorCode[] = [
  'billing_unavailable',
  'content_unavailable',
  'email_unavailable',
  'ocr_unavailable',
];

const RequestErrorBanner = ({ error, onRetry, offlineMessage, fallbackMessage }: Props) => {
  const { t } = useTranslation(['common', 'account']);
  const retryAction = { label: t('actions.retry'), onPress: onRetry };

  if (!(error instanceof ApiError)) {
    const message = fallbackMessage ?? t('account:unexpectedError');
    return <Banner tone="danger" message={message} action={retryAction} />;
  }
  if (error.code === 'connection_needed') {
    return <OfflineBanner message={offlineMessage} onRetry={onRetry} />;
  }
  return (
    <Banner
      tone="danger"
      message={describeApiError(error)}
      action={RETRYABLE_CODES.includes(error.code) ? retryAction : undefined}
    />
  );
};

export default RequestErrorBanner;
