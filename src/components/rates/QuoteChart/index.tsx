import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import { useStyles, useTheme } from '@/hooks/useTheme';
import type { HistoryRange, QuoteHistory, QuotePoint } from '@/services/generated';
import { formatQuotePrice } from '@/services/quotes';
import { radii, spacing, type Theme } from '@/theme';
import { findNearestIndex, type Point, scaleToFrame } from '@/utils/chart';
import { formatChangePct, getTrend, type Trend } from '@/utils/money';

import { TREND_COLORS, TrendLine } from '../TrendLine';

const PLOT_HEIGHT = 190;
const PLOT_INSET = 7;
const TOOLTIP_HEIGHT = 28;
const AXIS_HEIGHT = 26;
const AXIS_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

export const QUOTE_CHART_HEIGHT = TOOLTIP_HEIGHT + PLOT_HEIGHT + AXIS_HEIGHT;

interface Props {
  history: QuoteHistory;
  range: HistoryRange;
}

/** The price over time. A finger on it shows the nearest sample. */
export function QuoteChart({ history, range }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { toCityClock } = useCityTime();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number>();
  const { items, unit, minimum, maximum, changePct } = history;

  const points = useMemo(() => {
    const samples = items.map(({ at, value }) => ({ x: Date.parse(at), y: Number(value) }));
    return scaleToFrame(samples, { width, height: PLOT_HEIGHT, inset: PLOT_INSET });
  }, [items, width]);

  // A vertical drag fails this gesture and scrolls the page.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onBegin(({ x }) => setTouchX(x))
        .onUpdate(({ x }) => setTouchX(x))
        .onFinalize(() => setTouchX(undefined)),
    [],
  );

  const [first, last] = [items[0], items.at(-1)];
  if (!first || !last || first === last || !minimum || !maximum) {
    return (
      <View style={styles.empty}>
        <Text color="textSecondary" align="center">
          {t('rates.quote.tooFewSamples')}
        </Text>
      </View>
    );
  }

  const trend = getTrend(changePct);
  const cursorIndex = touchX === undefined ? -1 : findNearestIndex(points, touchX);
  const [cursorPoint, cursorSample] = [points[cursorIndex], items[cursorIndex]];
  const cursorTime = cursorSample && toCityClock(cursorSample.at).format('D MMM, HH:mm');
  const summary = t('rates.quote.chartSummary', {
    period: t(`rates.quote.periods.${range}`),
    first: formatQuotePrice(first.value, unit),
    last: formatQuotePrice(last.value, unit),
    change: formatChangePct(changePct),
    minimum: formatQuotePrice(minimum, unit),
    maximum: formatQuotePrice(maximum, unit),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Row gap={0} style={styles.tooltipRow}>
          {cursorPoint && cursorSample && (
            // The spacers split the free width at the cursor, so the tooltip cannot overflow.
            <>
              <View style={{ flexGrow: cursorPoint.x }} />
              <View style={styles.tooltip}>
                <Text variant="badge" color="onInverse" tabular maxFontSizeMultiplier={1.2}>
                  {formatQuotePrice(cursorSample.value, unit)} · {cursorTime}
                </Text>
              </View>
              <View style={{ flexGrow: width - cursorPoint.x }} />
            </>
          )}
        </Row>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {width > 0 && (
            <TrendLine points={points} trend={trend} bottom={PLOT_HEIGHT} strokeWidth={2} />
          )}
          {cursorPoint && <Cursor point={cursorPoint} trend={trend} />}
        </Svg>
        <TimeAxis first={first} last={last} />
      </View>
    </GestureDetector>
  );
}

function Cursor({ point: { x, y }, trend }: { point: Point; trend: Trend }): ReactNode {
  const { colors } = useTheme();
  const fill = colors[TREND_COLORS[trend]];
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={PLOT_HEIGHT} stroke={colors.text} strokeDasharray="3 3" />
      <Circle cx={x} cy={y} r={5.5} fill={fill} stroke={colors.surface} strokeWidth={2} />
    </>
  );
}

function TimeAxis({ first, last }: Record<'first' | 'last', QuotePoint>): ReactNode {
  const styles = useStyles(createStyles);
  const { toCityClock } = useCityTime();
  const [start, end] = [toCityClock(first.at), toCityClock(last.at)];
  const format = end.diff(start, 'day') < 2 ? 'HH:mm' : 'D MMM';
  return (
    <Row style={styles.axis}>
      {AXIS_FRACTIONS.map((fraction) => (
        <Text key={fraction} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {start.add(end.diff(start) * fraction, 'millisecond').format(format)}
        </Text>
      ))}
    </Row>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    empty: { height: QUOTE_CHART_HEIGHT, justifyContent: 'center', padding: spacing.lg },
    tooltipRow: { height: TOOLTIP_HEIGHT, alignItems: 'flex-start' },
    tooltip: {
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.badge,
      backgroundColor: colors.inverse,
    },
    axis: { height: AXIS_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  });
}
