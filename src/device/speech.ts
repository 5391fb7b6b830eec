export type SpeechError =
  | 'denied'
  | 'unavailable'
  | 'unsupportedLanguage'
  | 'noSpeech'
  | 'network'
  | 'microphone'
  | 'busy'
  | 'unknown';

export interface ListenOptions {
  /** A BCP 47 tag such as `kk-KZ`. */
  locale: string;
  /** Receives the whole phrase so far, each time it changes. */
  onTranscript: (transcript: string) => void;
  signal: AbortSignal;
}

export interface SpeechAdapter {
  /** Shows the system prompts if needed and tells whether recognition is permitted. */
  requestPermission: () => Promise<boolean>;
  /** Recognizes one phrase. Resolves when listening ends, with the error if there was one. */
  listen: (options: ListenOptions) => Promise<SpeechError | undefined>;
}
