import type { SpeechAdapter, SpeechError } from '@/device/speech';

export interface FakeSpeech extends SpeechAdapter {
  isPermitted: boolean;
  /** The session in progress. It recognizes only what it is given. */
  session?: {
    locale: string;
    sendTranscript: (transcript: string) => void;
    end: (error?: SpeechError) => void;
  };
}

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    isPermitted: true,
    requestPermission: async () => speech.isPermitted,
    listen: ({ locale, onTranscript, signal }) =>
      new Promise((resolve) => {
        function end(error?: SpeechError) {
          speech.session = undefined;
          resolve(error);
        }
        speech.session = { locale, sendTranscript: onTranscript, end };
        signal.addEventListener('abort', () => end());
      }),
  };
  return speech;
}
