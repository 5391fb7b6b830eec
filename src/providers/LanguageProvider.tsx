import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createTranslator } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferences';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = useAppSelector(selectLanguage);
  const [translator] = useState(() => createTranslator(language));

  useLayoutEffect(() => {
    if (translator.language !== language) void translator.changeLanguage(language);
  }, [translator, language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
