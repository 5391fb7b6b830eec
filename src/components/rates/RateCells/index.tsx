import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { RATE_SIDES, type RateSide } from '@/services/officeRates';
import { radii, spacing, type Theme } from '@/theme';
import { formatRate } from '@/utils/money';

const CELL_GAP = 6;
const CELL_WIDTH = 72;
const MAX_FONT_SCALE = 1.3;

/** Grows with the text, which keeps rates of different lengths in columns. */
function useCellWidth(): number {
  const { fontScale } = useWindowDimensions();
  return CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
}

interface Props {
  rate: Record<RateSide, string>;
  highlightedSide?: RateSide;
}

/** An office's buy and sell rates, in the columns of `RateColumnTitles`. */
export function RateCells({ rate, highlightedSide }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const minWidth = useCellWidth();
  return (
    <Row gap={CELL_GAP}>
      {RATE_SIDES.map((side) => (
        <View
          key={side}
          style={[styles.cell, { minWidth }, side === highlightedSide && styles.highlighted]}
        >
          <Text
            weight="semibold"
            color={side === highlightedSide ? 'success' : 'text'}
            tabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            aria-label={`${t(`rates.sides.${side}`)} ${formatRate(rate[side])}`}
          >
            {formatRate(rate[side])}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function RateColumnTitles({ caption }: { caption: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const minWidth = useCellWidth();
  return (
    <Row gap={CELL_GAP}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
      {RATE_SIDES.map((side) => (
        <Text
          key={side}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-hidden
          style={{ minWidth }}
        >
          {t(`rates.sides.${side}`)}
        </Text>
      ))}
    </Row>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    cell: {
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radii.cell,
      backgroundColor: colors.surfaceMuted,
    },
    highlighted: { backgroundColor: colors.successContainer },
    caption: { flex: 1 },
  });
}
