import { requestRecordingPermissionsAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import { createDeviceSpeech } from '../../../src/services/device/speech';

const mockListeners = new Map();

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    addListener: (name, listener) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const setUpPhone = ({
  os = 'android',
  apiLevel = 33,
  language = 'fr-FR',
  isOnDevice = true,
  locales = ['fr-FR'],
  installedLocales = locales,
  granted = true,
} = {}) => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  Settings.get.mockReturnValue([language]);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(isOnDevice);
  recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  return createDeviceSpeech();
};

const startDictation = phone => {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  setUpPhone(phone).startDictation(listener);
  return listener;
};

const emitEvent = (name, event) => mockListeners.get(name)(event);
const emitResult = (transcript, isFinal) =>
  emitEvent('result', { isFinal, results: [{ transcript }] });

it.each([
  [{}, 'ready'],
  [{ granted: false }, 'denied'],
  [{ apiLevel: 32 }, 'unsupported'],
  [{ isOnDevice: false }, 'unsupported'],
  [{ installedLocales: ['en-US'] }, 'model_missing'],
  [{ locales: ['en-US'] }, 'unsupported'],
  [{ os: 'ios' }, 'ready'],
  [{ os: 'ios', isOnDevice: false }, 'unsupported'],
  [{ os: 'ios', language: 'en-US' }, 'unsupported'],
])('reports a phone with %j as %s', async (phone, expectedAvailability) => {
  expect(await setUpPhone(phone).prepareDictation()).toBe(expectedAvailability);
});

it('does not ask for the microphone on a phone that cannot dictate', async () => {
  await setUpPhone({ apiLevel: 32 }).prepareDictation();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [{ language: 'en-US' }, 'fr-FR'],
  [{ os: 'ios', language: 'fr-BE' }, 'fr-BE'],
])('on %j, requires on-device recognition of the locale that was checked', (phone, lang) => {
  startDictation(phone);

  expect(recognizer.start.mock.lastCall[0]).toMatchObject({
    lang,
    requiresOnDeviceRecognition: true,
  });
});

it('joins the segments on both sides of a pause', () => {
  const listener = startDictation();

  emitResult('mon loi', false);
  emitResult('mon loyer', true);
  emitResult(' augmente', false);

  expect(listener.onTranscript.mock.calls.flat()).toEqual([
    'mon loi',
    'mon loyer',
    'mon loyer augmente',
  ]);
});

it.each([
  ['speech-timeout', 'no_speech'],
  ['service-not-allowed', 'unsupported'],
  ['audio-capture', 'failed'],
])('reports the error %s as %s', (error, expectedError) => {
  const listener = startDictation();

  emitEvent('error', { error });
  emitEvent('end');

  expect(listener.onEnd).toHaveBeenCalledWith(expectedError);
});

it('ignores an error that follows transcribed words', () => {
  const listener = startDictation();

  emitResult('mon loyer', true);
  emitEvent('error', { error: 'no-speech' });
  emitEvent('end');

  expect(listener.onEnd).toHaveBeenCalledWith(null);
});

it('removes its listeners at the end', () => {
  startDictation();

  emitEvent('end');

  expect(mockListeners.size).toBe(0);
});
