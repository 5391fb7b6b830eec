import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCityTime } from '@/hooks/useCityTime';
import { useStyles } from '@/hooks/useTheme';
import type { Quote } from '@/services/generated';
import { formatQuotePrice } from '@/services/quotes';
import { radii, spacing, type Theme } from '@/theme';
import { scaleToFrame } from '@/utils/chart';
import { getSeriesTrend } from '@/utils/money';

import { ChangeBadge } from '../ChangeBadge';
import { InstrumentTile } from '../InstrumentTile';
import { TrendLine } from '../TrendLine';

const SPARKLINE_FRAME = { width: 64, height: 36, inset: 2 };
/** On a narrower window, the tile gives its space to the name and the price. */
const MIN_WIDTH_WITH_TILE = 385;

interface Props {
  quote: Quote;
  /** Set for a quote that lags behind the update time in the header. */
  showsTime: boolean;
}

export function QuoteCard({ quote, showsTime }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDateTime } = useCityTime();
  const { width, fontScale } = useWindowDimensions();
  const samples = quote.sparkline.map((value, index) => ({ x: index, y: Number(value) }));

  return (
    <Touchable onPress={() => router.push(`/quotes/${quote.symbol}`)} style={styles.card}>
      {width / fontScale >= MIN_WIDTH_WITH_TILE && <InstrumentTile symbol={quote.symbol} />}
      <View style={styles.names}>
        <Text variant="subheading">{t(`rates.instruments.${quote.symbol}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`rates.instruments.${quote.symbol}.subtitle`)}
        </Text>
        {showsTime && (
          <Text variant="caption" color="warning">
            {formatDateTime(quote.at)}
          </Text>
        )}
      </View>
      {samples.length > 1 && (
        <Svg width={SPARKLINE_FRAME.width} height={SPARKLINE_FRAME.height}>
          <TrendLine
            points={scaleToFrame(samples, SPARKLINE_FRAME)}
            trend={getSeriesTrend(quote.sparkline)}
            bottom={SPARKLINE_FRAME.height}
            strokeWidth={1.5}
          />
        </Svg>
      )}
      <View style={styles.values}>
        <Text variant="subheading" tabular maxFontSizeMultiplier={1.3}>
          {formatQuotePrice(quote.value, quote.unit)}
        </Text>
        <ChangeBadge changePct={quote.changePct} />
      </View>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: 14,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    names: { flex: 1 },
    values: { minWidth: 100, alignItems: 'flex-end', gap: spacing.xs },
  });
}
