// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import kk from './kk.json';
import ru from './ru.json';

export const LANGUAGES = ['ru', 'kk'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Translations = typeof ru;

/** Each language's name in itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { ru: 'Русский', kk: 'Қазақша' };

export function getSystemLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('kk') ? 'kk' : 'ru';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'ru',
    resources: { ru: { translation: ru }, kk: { translation: kk } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** Picks the name of a city, a category or a currency in `language`. */
export function getLocalName(
  named: { nameRu: string; nameKk: string },
  language: Language,
): string {
  return language === 'kk' ? named.nameKk : named.nameRu;
}
