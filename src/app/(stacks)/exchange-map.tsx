import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenNowChip } from '@/components/organizations/OpenNowChip';
import { OfficeMap } from '@/components/rates/OfficeMap';
import { CacheBanner } from '@/components/states/CacheBanner';
import { ErrorMessage } from '@/components/states/ErrorMessage';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useOfficeRanking } from '@/hooks/rates/useOfficeRanking';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { rateSelectionChanged, selectCurrency } from '@/store/rateSelection';
import { spacing } from '@/theme';

export default function ExchangeMapScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ openNow?: string }>();
  const currency = useAppSelector(selectCurrency);
  const [isOpenOnly, setIsOpenOnly] = useState(params.openNow === 'true');
  const ranking = useOfficeRanking({ isOpenOnly });
  const { query, side } = ranking;
  const oppositeSide = side === 'buy' ? 'sell' : 'buy';

  return (
    <>
      <Stack.Screen options={{ title: t(`rates.offices.actions.${side}.${currency}`) }} />
      <View style={styles.controls}>
        <ChipRow>
          <OpenNowChip value={isOpenOnly} onChange={setIsOpenOnly} />
          <Chip
            icon="swap-horizontal"
            label={t(`rates.offices.actions.${oppositeSide}.${currency}`)}
            onPress={() => dispatch(rateSelectionChanged({ side: oppositeSide }))}
          />
        </ChipRow>
        <CacheBanner query={query} />
        {query.data?.length === 0 && (
          <Notice text={t(`rates.offices.${isOpenOnly ? 'noneOpen' : 'empty'}.title`)} />
        )}
      </View>
      {query.error && !query.data ? (
        <ErrorMessage error={query.error} onRetry={query.refresh} />
      ) : (
        <OfficeMap ranking={ranking} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
