import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenNowChip } from '@/components/organizations/OpenNowChip';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOfficeRanking } from '@/hooks/rates/useOfficeRanking';
import { useUserPosition } from '@/hooks/useUserPosition';
import { useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/rateSelection';
import { spacing } from '@/theme';

import { OfficeCalculator } from '../OfficeCalculator';
import { OfficeRow } from '../OfficeRow';
import { RateColumnTitles } from '../RateCells';
import { RateSelector } from '../RateSelector';
import { RatesHeader, showSegment } from '../RatesHeader';

export function OfficesSegment(): ReactNode {
  const { t } = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const { status: positionStatus, position, requestPosition } = useUserPosition();
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const origin = isNearestFirst ? position : undefined;
  const ranking = useOfficeRanking({ isOpenOnly, origin });
  const { query, side, bestRates } = ranking;
  const officeCount = query.data?.length ?? 0;

  async function toggleNearestFirst(): Promise<void> {
    setIsNearestFirst(!origin && (position ?? (await requestPosition())) !== undefined);
  }

  function openMap(): void {
    router.push({ pathname: '/exchange-map', params: { openNow: String(isOpenOnly) } });
  }

  return (
    <>
      <RatesHeader segment="offices">
        <RateSelector bestRates={bestRates} />
      </RatesHeader>
      <QueryList
        query={query}
        listKey={`${currency}-${origin ? 'distance' : side}`}
        filters={<OfficeCalculator bestRate={bestRates[side]} />}
        header={
          <>
            <ChipRow>
              <OpenNowChip value={isOpenOnly} onChange={setIsOpenOnly} />
              {positionStatus !== 'denied' && (
                <Chip
                  icon="navigate-outline"
                  label={t('rates.offices.nearest')}
                  isSelected={origin !== undefined}
                  onPress={toggleNearestFirst}
                />
              )}
              <Chip icon="map-outline" label={t('map.views.map')} onPress={openMap} />
            </ChipRow>
            {officeCount > 0 && (
              <View style={styles.columnTitles}>
                <RateColumnTitles caption={t('rates.offices.count', { count: officeCount })} />
              </View>
            )}
          </>
        }
        getKey={(office) => office.organizationId}
        renderItem={(office, rowPosition) => (
          <CardRow {...rowPosition}>
            <OfficeRow office={office} ranking={ranking} />
          </CardRow>
        )}
        skeleton={<SkeletonRows count={4} tileSize={0} />}
        empty={
          isOpenOnly
            ? {
                icon: 'moon-outline',
                title: t('rates.offices.noneOpen.title'),
                text: t('rates.offices.noneOpen.text'),
                actions: [
                  {
                    label: t('rates.offices.noneOpen.action'),
                    onPress: () => setIsOpenOnly(false),
                  },
                ],
              }
            : {
                icon: 'cash-outline',
                title: t('rates.offices.empty.title'),
                text: t('rates.offices.empty.text'),
                actions: [
                  { label: t('rates.showOfficial'), onPress: () => showSegment('official') },
                ],
              }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  columnTitles: { paddingHorizontal: 14, marginBottom: -spacing.xs },
});
