import type {
  DictationListener,
  SpeechAvailability,
  SpeechService,
} from '../../src/services/speechService';
import { readSetting, writeSetting } from './settings';

const DEFAULT_TRANSCRIPT = 'Comment récupérer mon dépôt de garantie ?';

/** Hears the setting `transcript`. The setting `speechAvailability` simulates other phones. */
export const createBrowserSpeech = (): SpeechService => {
  let activeListener: DictationListener | null = null;
  const getTranscript = () => readSetting('transcript', DEFAULT_TRANSCRIPT);

  return {
    prepareDictation: async () => readSetting<SpeechAvailability>('speechAvailability', 'ready'),
    downloadModel: async () => writeSetting('speechAvailability', 'ready'),

    startDictation(listener) {
      activeListener = listener;
      if (getTranscript() !== '') listener.onTranscript(getTranscript());
    },

    stopDictation() {
      activeListener?.onEnd(getTranscript() === '' ? 'no_speech' : null);
      activeListener = null;
    },
  };
};
