import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/states/QueryView';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMainOfficialRates } from '@/hooks/rates/useMainOfficialRates';
import type { QuoteDetail } from '@/hooks/rates/useQuoteDetail';
import { useCityTime } from '@/hooks/useCityTime';
import type { HistoryRange, Quote } from '@/services/generated';
import { BASE_CURRENCIES, formatQuotePrice, formatQuoteValue } from '@/services/quotes';
import { radii, spacing } from '@/theme';

import { ChangeBadge } from '../ChangeBadge';
import { QUOTE_CHART_HEIGHT, QuoteChart } from '../QuoteChart';

const RANGES: HistoryRange[] = ['1d', '7d', '30d'];

interface Props extends Omit<QuoteDetail, 'quoteQuery'> {
  quote: Quote;
}

/** The latest price of `quote`, with the chart and the extremes of the chosen range. */
export function QuoteOverview({ quote, historyQuery, range, setRange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useCityTime();
  const { symbol } = quote;
  const history = historyQuery.data;
  const officialRate = useMainOfficialRates().find(
    (rate) => rate.currency === BASE_CURRENCIES[symbol],
  );

  return (
    <>
      <View>
        <Text variant="caption" color="textSecondary">
          {t(`rates.instruments.${symbol}.name`)} · {formatDateTime(quote.at)}
        </Text>
        <Row wrap>
          <Text variant="display" tabular maxFontSizeMultiplier={1.3}>
            {formatQuotePrice(quote.value, quote.unit)}
          </Text>
          <ChangeBadge
            changePct={history?.changePct}
            periodLabel={t(`rates.quote.periods.${range}`)}
          />
        </Row>
      </View>
      <Card padded style={styles.chartCard}>
        <SegmentedControl
          options={RANGES.map((value) => ({ value, label: t(`rates.quote.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
        {history ? (
          <QuoteChart history={history} range={range} />
        ) : (
          <QueryPlaceholder
            query={historyQuery}
            skeleton={<SkeletonBlock height={QUOTE_CHART_HEIGHT} radius={radii.field} />}
          />
        )}
      </Card>
      <Row wrap style={styles.statistics}>
        <Statistic label={t('rates.quote.minimum')} value={history?.minimum} />
        <Statistic label={t('rates.quote.maximum')} value={history?.maximum} />
        {officialRate && (
          <Statistic label={t('rates.segments.official')} value={officialRate.unitRate} />
        )}
      </Row>
    </>
  );
}

export function QuoteOverviewSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="60%" height={36} />
      <SkeletonBlock height={QUOTE_CHART_HEIGHT} radius={radii.card} />
    </>
  );
}

function Statistic({ label, value }: { label: string; value?: string | null }): ReactNode {
  return (
    <Card accessible style={styles.statistic}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text variant="subheading" tabular maxFontSizeMultiplier={1.2}>
        {value ? formatQuoteValue(value) : '—'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: spacing.md },
  statistics: { alignItems: 'stretch', rowGap: spacing.sm },
  statistic: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: spacing.md },
});
