import type { SpeechService } from '../../src/services/speechService';

export const createBrowserSpeech = (): SpeechService => ({});
