import type { SpeechService } from '../speechService';

export const createDeviceSpeech = (): SpeechService => ({});
