import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PinnedFooter } from '@/components/layout/FormPage';
import { CacheBanner } from '@/components/states/CacheBanner';
import { StateMessage } from '@/components/states/StateMessage';
import { SearchField } from '@/components/ui/SearchField';
import { useCellNavigation } from '@/hooks/editorDirectory/useCellNavigation';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { EditorOfficeRate, OfficeCurrency } from '@/services/generated';
import { spacing } from '@/theme';
import { getCellKey, getRateKey, RATE_FIELDS } from '@/utils/rateEntry';
import { containsWords } from '@/utils/textFilter';

import { CurrencySegments, RateColumnHeadings } from '../RateGridHeader';
import { RateList } from '../RateList';
import { RateSaveBar } from '../RateSaveBar';
import { RemoveRateSheet } from '../RemoveRateSheet';

/** Below this height, the keyboard and the whole header would leave no room for a row. */
const SHORT_WINDOW_HEIGHT = 700;

interface Props {
  query: QueryState<unknown>;
  rates: EditorOfficeRate[];
}

export function RateGrid({ query, rates }: Props): ReactNode {
  const { t } = useTranslation();
  const [currency, setCurrency] = useState<OfficeCurrency>('USD');
  const [searchText, setSearchText] = useState('');
  const [scrollTarget, setScrollTarget] = useState<{ key: string }>();
  const [rateToRemove, setRateToRemove] = useState<EditorOfficeRate>();
  const [footerHeight, setFooterHeight] = useState(0);

  const visibleRates = rates.filter(
    (rate) =>
      rate.currency === currency && containsWords(`${rate.name} ${rate.address}`, searchText),
  );
  const { navigation, isTyping } = useCellNavigation(
    visibleRates.flatMap((rate) => RATE_FIELDS.map((field) => getCellKey(rate, field))),
  );

  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const hidesSearch = isShortWindow && isTyping && searchText === '';

  function revealRate(rate: EditorOfficeRate): void {
    Keyboard.dismiss();
    setCurrency(rate.currency);
    setSearchText('');
    setScrollTarget({ key: getRateKey(rate) });
  }

  function showCurrency(nextCurrency: OfficeCurrency): void {
    const firstRate = rates.find((rate) => rate.currency === nextCurrency);
    setCurrency(nextCurrency);
    setScrollTarget(firstRate && { key: getRateKey(firstRate) });
  }

  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <CurrencySegments rates={rates} value={currency} onChange={showCurrency} />
        {!hidesSearch && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('editorDirectory.rates.search')}
            onFocus={navigation.clearFocus}
          />
        )}
        <CacheBanner query={query} />
        {visibleRates[0] && <RateColumnHeadings officialRate={visibleRates[0].officialRate} />}
      </View>
      <RateList
        rates={visibleRates}
        navigation={navigation}
        scrollTarget={scrollTarget}
        footerHeight={footerHeight}
        onRemove={setRateToRemove}
        onRefresh={query.refresh}
        empty={
          <StateMessage
            icon="search-outline"
            title={t('editorDirectory.rates.notFound.title')}
            text={t('editorDirectory.rates.notFound.text')}
            actions={[{ label: t('common.clear'), onPress: () => setSearchText('') }]}
          />
        }
      />
      <PinnedFooter onHeightChange={setFooterHeight}>
        <RateSaveBar
          rates={rates}
          onMoveFocus={isTyping ? navigation.moveFocus : undefined}
          onRevealRate={revealRate}
        />
      </PinnedFooter>
      {rateToRemove && (
        <RemoveRateSheet rate={rateToRemove} onClose={() => setRateToRemove(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
