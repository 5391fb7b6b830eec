import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import type { OfficeRanking } from '@/hooks/rates/useOfficeRanking';
import { useStyles } from '@/hooks/useTheme';
import { RATE_SIDES, type RateSide } from '@/services/officeRates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { rateSelectionChanged, selectCurrency, selectRateSide } from '@/store/rateSelection';
import { radii, spacing, type Theme } from '@/theme';
import { CURRENCY_SIGNS, formatRate, OFFICE_CURRENCIES } from '@/utils/money';

/** The header's choice of a currency and of selling or buying it. */
export function RateSelector({ bestRates }: Pick<OfficeRanking, 'bestRates'>): ReactNode {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const selectedCurrency = useAppSelector(selectCurrency);
  return (
    <>
      <ChipRow>
        {OFFICE_CURRENCIES.map((currency) => (
          <Chip
            key={currency}
            on="header"
            label={`${CURRENCY_SIGNS[currency]} ${currency}`}
            isSelected={currency === selectedCurrency}
            onPress={() => dispatch(rateSelectionChanged({ currency }))}
          />
        ))}
      </ChipRow>
      <Row role="radiogroup" style={styles.sides}>
        {RATE_SIDES.map((side) => (
          <SideButton key={side} side={side} bestRate={bestRates[side]} />
        ))}
      </Row>
    </>
  );
}

function SideButton({ side, bestRate }: { side: RateSide; bestRate?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { haptics } = useDevice();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const isSelected = useAppSelector(selectRateSide) === side;
  const color = isSelected ? 'onHeaderSelection' : 'onHeader';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        dispatch(rateSelectionChanged({ side }));
      }}
      style={[styles.side, isSelected && styles.selectedSide]}
    >
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
        {t(`rates.offices.actions.${side}.${currency}`)}
      </Text>
      <Text variant="title" color={color} tabular maxFontSizeMultiplier={1.1}>
        {bestRate ? formatRate(bestRate) : '—'}
      </Text>
      <Text
        variant="badge"
        weight="regular"
        color={isSelected ? 'onHeaderSelectionSecondary' : 'onHeader'}
        maxFontSizeMultiplier={1.2}
      >
        {t(`rates.offices.terms.${side}`)}
      </Text>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    sides: { alignItems: 'stretch' },
    side: {
      flex: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderRadius: radii.field,
      backgroundColor: colors.headerSurface,
    },
    selectedSide: { backgroundColor: colors.headerSelection },
  });
}
