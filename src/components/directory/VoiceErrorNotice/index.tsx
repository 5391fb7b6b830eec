import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/device';
import type { VoiceInput } from '@/hooks/directory/useVoiceInput';

export function VoiceErrorNotice({ voice }: { voice: VoiceInput }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { error, language, startListening, clearError } = voice;
  if (!error) return null;

  function getAction(): { label: string; onPress: () => void } {
    if (error === 'denied') return { label: t('common.openSettings'), onPress: links.openSettings };
    if (error === 'unsupportedLanguage' && language !== 'ru') {
      return { label: t('directory.voice.useRussian'), onPress: () => startListening('ru') };
    }
    if (error === 'unsupportedLanguage' || error === 'unavailable') {
      return { label: t('common.close'), onPress: clearError };
    }
    return { label: t('common.retry'), onPress: startListening };
  }

  return (
    <Notice
      tone="warning"
      icon="mic-off-outline"
      text={t(`directory.voice.errors.${error}`)}
      action={getAction()}
    />
  );
}
