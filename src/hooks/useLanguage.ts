import type { Language } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferences';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
