import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/layout/TabHeader';
import { OfficialRateStrip } from '@/components/rates/OfficialRateStrip';
import { IconButton } from '@/components/ui/IconButton';
import { useCityTime } from '@/hooks/useCityTime';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import { selectCity } from '@/store/city';
import { useAppSelector } from '@/store/hooks';

export function NewsHeader(): ReactNode {
  const { t } = useTranslation();
  const { now, formatDateWithWeekday } = useCityTime();
  const cityName = getLocalName(useAppSelector(selectCity), useLanguage());
  return (
    <TabHeader
      title={t('common.appName')}
      subtitle={`${cityName} · ${formatDateWithWeekday(now)}`}
      action={
        <IconButton
          icon="images-outline"
          variant="header"
          label={t('news.openMedia')}
          onPress={() => router.push('/media')}
        />
      }
    >
      <OfficialRateStrip />
    </TabHeader>
  );
}
