import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { findQuestionError, isHistoryFull, type QuestionError } from '../../domain/assistant/topic';
import { ApiError } from '../../services/api/apiError';
import type { Photo } from '../../services/cameraService';
import { sendChoice, sendDraft } from '../../stores/askAssistant';
import { getDraft } from '../../stores/draftStore';
import { findTopic, useTopicStore } from '../../stores/topicStore';
import { useQuota } from '../account/useQuota';
import { useRequest, type RequestFailure } from '../useRequest';
import { useServices } from '../useServices';

export type InputError = QuestionError | 'history_full';

export interface SendOptions {
  photo?: Photo;
  isNewTopic?: boolean;
  onSent?: () => void;
}

export interface Conversation {
  topicId: string | null;
  isSending: boolean;
  failure: RequestFailure | null;
  inputError: InputError | null;
  sendQuestion: (options?: SendOptions) => void;
  chooseSheet: (exchangeId: string, sheetId: string) => void;
  /** Checks that a photo could be sent, before the user takes it. Shows the reason if not. */
  checkPhotoAllowed: () => boolean;
  clearErrors: () => void;
}

/** Sends the questions of one topic, or those that open a new topic when `topicId` is null. */
export const useConversation = (topicId: string | null): Conversation => {
  const services = useServices();
  const navigation = useNavigation();
  const { remainingTopicCount } = useQuota();
  const { pendingName, failure, runRequest, clearFailure } = useRequest<'message'>();
  const [inputError, setInputError] = useState<InputError | null>(null);

  const validateInput = (hasPhoto: boolean): boolean => {
    const error = isHistoryFull(useTopicStore.getState().topics)
      ? 'history_full'
      : findQuestionError(getDraft(topicId).text, hasPhoto);
    setInputError(error);
    return error === null;
  };

  const runWithinQuota = (request: () => Promise<void>) => {
    Keyboard.dismiss();
    void runRequest('message', () =>
      request().catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'quota_exceeded')) throw error;
        navigation.navigate('Paywall');
      })
    );
  };

  return {
    topicId,
    isSending: pendingName !== null,
    failure,
    inputError,

    sendQuestion({ onSent, ...options } = {}) {
      if (!validateInput(options.photo !== undefined)) return;
      runWithinQuota(async () => {
        const savedId = await sendDraft(services, topicId, options);
        onSent?.();
        if (savedId !== null && savedId !== topicId && navigation.isFocused()) {
          navigation.navigate('Topic', { topicId: savedId });
        }
      });
    },

    chooseSheet(exchangeId, sheetId) {
      if (topicId !== null)
        runWithinQuota(() => sendChoice(services, topicId, exchangeId, sheetId));
    },

    checkPhotoAllowed() {
      const isAtCap = remainingTopicCount === 0 && !findTopic(topicId)?.serverId;
      if (isAtCap) navigation.navigate('Paywall');
      return !isAtCap && validateInput(true);
    },

    clearErrors() {
      setInputError(null);
      clearFailure();
    },
  };
};
