import type { Language } from '@/locales';

export function getCategoryName(
  category: { nameRu: string; nameKk: string },
  language: Language,
): string {
  return language === 'kk' ? category.nameKk : category.nameRu;
}
