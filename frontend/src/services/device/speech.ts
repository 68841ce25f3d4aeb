import { requestRecordingPermissionsAsync } from 'expo-audio';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import type { DictationError, SpeechAvailability, SpeechService } from '../speechService';
import { runSystemScreen } from './systemScreens';

const DEFAULT_LOCALE = 'fr-FR';
/** Below this level, Android treats on-device recognition as a mere preference. */
const MIN_ANDROID_API_LEVEL = 33;

const DICTATION_ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationError>> = {
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  'language-not-supported': 'unsupported',
  'service-not-allowed': 'unsupported',
};

/**
 * iOS sends the voice to Apple when a locale has no on-device model, and the library can test only
 * the user's first language. That language is therefore the one used. Intl is no substitute: it
 * gives the language of the app.
 */
const getLocale = (): string =>
  Platform.OS === 'ios' ? (Settings.get('AppleLanguages')?.[0] ?? '') : DEFAULT_LOCALE;

const checkOnDeviceModel = async (): Promise<SpeechAvailability> => {
  if (!recognizer.supportsOnDeviceRecognition()) return 'unsupported';
  if (Platform.OS === 'ios') return getLocale().startsWith('fr-') ? 'ready' : 'unsupported';
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return 'unsupported';

  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  if (installedLocales.includes(DEFAULT_LOCALE)) return 'ready';
  return locales.includes(DEFAULT_LOCALE) ? 'model_missing' : 'unsupported';
};

export const createDeviceSpeech = (): SpeechService => ({
  async prepareDictation() {
    const availability = await checkOnDeviceModel();
    if (availability !== 'ready') return availability;
    // The speech permission of iOS is for recognition over the network, and is never requested.
    return (await runSystemScreen(requestRecordingPermissionsAsync)).granted ? 'ready' : 'denied';
  },

  async downloadModel() {
    await recognizer.androidTriggerOfflineModelDownload({ locale: DEFAULT_LOCALE });
  },

  startDictation(listener) {
    let finalText = '';
    let transcript = '';
    let dictationError: DictationError = 'no_speech';

    const subscriptions = [
      // After a final result, the next ones hold only the words that follow it.
      recognizer.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;
        transcript = `${finalText} ${segment}`.trim();
        if (isFinal) finalText = transcript;
        listener.onTranscript(transcript);
      }),
      recognizer.addListener('error', ({ error }) => {
        dictationError = DICTATION_ERRORS[error] ?? 'failed';
      }),
      recognizer.addListener('end', () => {
        subscriptions.forEach(subscription => subscription.remove());
        listener.onEnd(transcript === '' ? dictationError : null);
      }),
    ];

    recognizer.start({
      lang: getLocale(),
      requiresOnDeviceRecognition: true,
      // Otherwise the first hesitation would end the question.
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
    });
  },

  stopDictation: () => recognizer.stop(),
});
