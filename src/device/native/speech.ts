import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';

import type { ListenOptions, SpeechAdapter, SpeechError } from '../speech';

const ERRORS_BY_CODE: Record<ExpoSpeechRecognitionErrorCode, SpeechError | undefined> = {
  aborted: undefined,
  'audio-capture': 'microphone',
  'bad-grammar': 'unknown',
  busy: 'busy',
  client: 'unknown',
  interrupted: 'busy',
  'language-not-supported': 'unsupportedLanguage',
  network: 'network',
  'no-speech': 'noSpeech',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'speech-timeout': 'noSpeech',
  unknown: 'unknown',
};

async function runSession({
  locale,
  onTranscript,
  signal,
}: ListenOptions): Promise<SpeechError | undefined> {
  if (signal.aborted) return undefined;
  if (!recognizer.isRecognitionAvailable()) return 'unavailable';

  return new Promise((resolve) => {
    let error: SpeechError | undefined;
    const abortSession = (): void => recognizer.abort();
    const subscriptions = [
      recognizer.addListener('result', ({ results: [result] }) => {
        if (result?.transcript && !signal.aborted) onTranscript(result.transcript);
      }),
      recognizer.addListener('nomatch', () => (error = 'noSpeech')),
      recognizer.addListener('error', (event) => (error = ERRORS_BY_CODE[event.error])),
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abortSession);
        resolve(error);
      }),
    ];
    signal.addEventListener('abort', abortSession);
    recognizer.start({ lang: locale, interimResults: true, iosTaskHint: 'search' });
  });
}

let lastSession: Promise<SpeechError | undefined> = Promise.resolve(undefined);

export const speech: SpeechAdapter = {
  requestPermission: async () => (await recognizer.requestPermissionsAsync()).granted,
  listen(options) {
    // The module's events name no session, so a new one waits for the `end` of the previous one.
    lastSession = lastSession.then(() => runSession(options)).catch(() => 'unknown' as const);
    return lastSession;
  },
};
