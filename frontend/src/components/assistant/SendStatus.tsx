import { useTranslation } from 'react-i18next';

import type { Conversation, SendOptions } from '../../hooks/assistant/useConversation';
import { describeApiError } from '../../i18n/describeApiError';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import Banner from '../common/Banner';
import RequestErrorBanner from '../common/RequestErrorBanner';
import ProgressLine from './ProgressLine';

interface Props {
  conversation: Conversation;
  /** Those of the message being sent, for sending it again as a new topic. */
  sendOptions?: SendOptions;
}

const NEW_TOPIC_CODES: ApiErrorCode[] = ['new_topic_required', 'topic_not_found'];

/** The progress or the failure of the message being sent. */
const SendStatus = ({ conversation: { isSending, failure, sendQuestion }, sendOptions }: Props) => {
  const { t } = useTranslation('assistant');
  const hasPhoto = sendOptions?.photo !== undefined;

  if (isSending) return <ProgressLine text={t(hasPhoto ? 'photo.reading' : 'status.searching')} />;
  if (failure === null) return null;

  const { error, retry } = failure;
  if (error instanceof ApiError && NEW_TOPIC_CODES.includes(error.code)) {
    const action = {
      label: t('status.openNewTopic'),
      onPress: () => sendQuestion({ ...sendOptions, isNewTopic: true }),
    };
    return <Banner tone="info" message={describeApiError(error)} action={action} />;
  }
  return (
    <RequestErrorBanner
      error={error}
      offlineMessage={t(hasPhoto ? 'photo.kept' : 'status.questionKept')}
      onRetry={retry}
    />
  );
};

export default SendStatus;
