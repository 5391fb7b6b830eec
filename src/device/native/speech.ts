import type { SpeechAdapter } from '../speech';

export const speech: SpeechAdapter = {};
