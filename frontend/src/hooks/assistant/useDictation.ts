import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import type { DictationError, SpeechAvailability } from '../../services/speechService';
import { getDraft, updateDraft } from '../../stores/draftStore';
import { useServices } from '../useServices';

export type DictationStatus =
  'idle' | 'listening' | 'downloading' | DictationError | Exclude<SpeechAvailability, 'ready'>;

export interface Dictation {
  status: DictationStatus;
  startDictation: () => Promise<void>;
  stopDictation: () => void;
  downloadModel: () => void;
  clearStatus: () => void;
}

/** Appends what the user says to the draft of `topicId`, where it can be edited before sending. */
export const useDictation = (topicId: string | null): Dictation => {
  const { speech } = useServices();
  const [status, setStatus] = useState<DictationStatus>('idle');
  const phase = useRef<'idle' | 'preparing' | 'listening'>('idle');

  const stopDictation = useCallback(() => {
    if (phase.current === 'listening') speech.stopDictation();
    else phase.current = 'idle';
  }, [speech]);

  // The microphone closes when the user leaves the screen or the app.
  useFocusEffect(
    useCallback(() => {
      // Android's permission prompt also sends the app to the background, while `preparing`.
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background' && phase.current === 'listening') stopDictation();
      });
      return () => {
        subscription.remove();
        stopDictation();
      };
    }, [stopDictation])
  );

  const finishDictation = (finalStatus: DictationStatus) => {
    phase.current = 'idle';
    setStatus(finalStatus);
  };

  const startDictation = async () => {
    if (phase.current !== 'idle') return;
    phase.current = 'preparing';
    Keyboard.dismiss();
    const availability = await speech.prepareDictation().catch(() => 'failed' as const);
    if (phase.current !== 'preparing') return;
    if (availability !== 'ready') return finishDictation(availability);

    phase.current = 'listening';
    setStatus('listening');
    const initialText = getDraft(topicId).text.trim();
    speech.startDictation({
      onTranscript: transcript =>
        updateDraft(topicId, { text: `${initialText} ${transcript}`.trim(), isDictated: true }),
      onEnd: error => finishDictation(error ?? 'idle'),
    });
  };

  const downloadModel = () => {
    const replaceStatus = (nextStatus: DictationStatus) =>
      setStatus(current => (current === 'downloading' ? nextStatus : current));

    setStatus('downloading');
    speech.downloadModel().catch(() => replaceStatus('failed'));
  };

  return {
    status,
    startDictation,
    stopDictation,
    downloadModel,
    clearStatus: () => setStatus('idle'),
  };
};
