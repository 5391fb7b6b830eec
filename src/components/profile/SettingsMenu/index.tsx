import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  languageChosen,
  selectThemePreference,
  THEME_PREFERENCES,
  themeChosen,
} from '@/store/preferences';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function SettingsMenu(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const theme = useAppSelector(selectThemePreference);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  return (
    <>
      <CardGroup>
        <MenuRow
          icon="language-outline"
          label={t('profile.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <MenuRow
          icon="contrast-outline"
          label={t('profile.theme.title')}
          value={t(`profile.theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <MenuRow
          icon="information-circle-outline"
          label={t('profile.about.title')}
          onPress={() => router.navigate('/about')}
        />
      </CardGroup>
      <OptionSheet
        isOpen={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
        title={t('profile.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onSelect={(value) => dispatch(languageChosen(value))}
      />
      <OptionSheet
        isOpen={openSheet === 'theme'}
        onClose={() => setOpenSheet(null)}
        title={t('profile.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`profile.theme.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onSelect={(value) => dispatch(themeChosen(value))}
      />
    </>
  );
}
