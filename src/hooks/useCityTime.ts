import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUtcOffsetMinutes } from '@/store/city';
import { useAppSelector } from '@/store/hooks';
import { type CityTime, createCityTime } from '@/utils/cityTime';

import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

export function useCityTime(): CityTime {
  const { t } = useTranslation();
  const language = useLanguage();
  const utcOffsetMinutes = useAppSelector(selectUtcOffsetMinutes);
  const now = useNow();
  return useMemo(
    () => createCityTime({ utcOffsetMinutes, language, now, t }),
    [utcOffsetMinutes, language, now, t],
  );
}
