import type { SpeechAdapter } from '@/device/speech';

export type FakeSpeech = SpeechAdapter;

export function createFakeSpeech(): FakeSpeech {
  return {};
}
