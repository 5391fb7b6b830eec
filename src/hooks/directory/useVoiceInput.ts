import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '@/device';
import type { SpeechError } from '@/device/speech';
import type { Language } from '@/locales';

import { useLanguage } from '../useLanguage';

const SPEECH_LOCALES: Record<Language, string> = { ru: 'ru-RU', kk: 'kk-KZ' };

export interface VoiceInput {
  isListening: boolean;
  language: Language;
  transcript: string;
  error: SpeechError | undefined;
  /** Also switches the language of a session in progress. */
  startListening: (language?: Language) => Promise<void>;
  stopListening: () => void;
  clearError: () => void;
}

/** Dictates one phrase into `onTranscript`, which must be a stable function. */
export function useVoiceInput(onTranscript: (transcript: string) => void): VoiceInput {
  const { speech } = useDevice();
  const interfaceLanguage = useLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const [isListening, setIsListening] = useState(false);
  const [transcript, setTranscript] = useState('');
  const [error, setError] = useState<SpeechError>();
  const language = chosenLanguage ?? interfaceLanguage;

  useEffect(() => {
    if (!isListening) return;
    const controller = new AbortController();
    void speech
      .listen({
        locale: SPEECH_LOCALES[language],
        signal: controller.signal,
        onTranscript(text) {
          setTranscript(text);
          onTranscript(text);
        },
      })
      .then((sessionError) => {
        if (controller.signal.aborted) return;
        setError(sessionError);
        setIsListening(false);
      });
    return () => controller.abort();
  }, [speech, isListening, language, onTranscript]);

  async function startListening(newLanguage = chosenLanguage): Promise<void> {
    Keyboard.dismiss();
    const isPermitted = await speech.requestPermission();
    setChosenLanguage(newLanguage);
    setTranscript('');
    setError(isPermitted ? undefined : 'denied');
    setIsListening(isPermitted);
  }

  return {
    isListening,
    language,
    transcript,
    error,
    startListening,
    stopListening: () => setIsListening(false),
    clearError: () => setError(undefined),
  };
}
