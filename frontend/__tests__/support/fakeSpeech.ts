/** `emitTranscript` plays the part of the user's voice. */
export const createFakeSpeech = () => {
  let activeListener = null;
  let hasTranscript = false;

  return {
    prepareDictation: jest.fn().mockResolvedValue('ready'),
    downloadModel: jest.fn(async () => {}),
    startDictation: jest.fn(listener => {
      activeListener = listener;
      hasTranscript = false;
    }),
    stopDictation: jest.fn(() => activeListener.onEnd(hasTranscript ? null : 'no_speech')),
    emitTranscript: transcript => {
      hasTranscript = true;
      activeListener.onTranscript(transcript);
    },
  };
};
