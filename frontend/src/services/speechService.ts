/** `unsupported`: the phone cannot guarantee that the voice stays on it. */
export type SpeechAvailability = 'ready' | 'denied' | 'model_missing' | 'unsupported';
export type DictationError = 'no_speech' | 'unsupported' | 'failed';

export interface DictationListener {
  /** Receives everything heard since the start, each time it changes. */
  onTranscript(transcript: string): void;
  /** Called once, last. `error` is null when something was transcribed. */
  onEnd(error: DictationError | null): void;
}

/** French dictation, transcribed on the phone only. */
export interface SpeechService {
  /** Asks for the microphone permission, unless dictation cannot work anyway. */
  prepareDictation(): Promise<SpeechAvailability>;
  /** Asks the system to download its French model. */
  downloadModel(): Promise<void>;
  /** Requires the availability `ready`. */
  startDictation(listener: DictationListener): void;
  stopDictation(): void;
}
