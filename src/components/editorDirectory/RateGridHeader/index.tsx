import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { EditorOfficeRate, OfficeCurrency } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { listPendingRates, selectRateDrafts } from '@/store/rateDrafts';
import { spacing } from '@/theme';
import { formatPrice, RATE_FIELDS } from '@/utils/rateEntry';

import { RATE_CELL_GAP, useRateCellWidth } from '../RateCell';

const CURRENCIES: OfficeCurrency[] = ['USD', 'EUR', 'RUB'];

interface SegmentsProps {
  rates: EditorOfficeRate[];
  value: OfficeCurrency;
  onChange: (currency: OfficeCurrency) => void;
}

/** Each segment shows how many of its rows wait to be saved. */
export function CurrencySegments({ rates, value, onChange }: SegmentsProps): ReactNode {
  const pendingCurrencies = useAppSelector(
    (state) => listPendingRates(rates, selectRateDrafts(state)).map(({ rate }) => rate.currency),
    shallowEqual,
  );
  const options = CURRENCIES.map((currency) => {
    const pendingCount = pendingCurrencies.filter((other) => other === currency).length;
    return { value: currency, label: pendingCount ? `${currency} · ${pendingCount}` : currency };
  });
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}

export function RateColumnHeadings({ officialRate }: { officialRate: string | null }): ReactNode {
  const { t } = useTranslation();
  const width = useRateCellWidth();
  return (
    <Row gap={RATE_CELL_GAP} style={styles.headings}>
      <Text variant="caption" color="textSecondary" tabular style={styles.officialRate}>
        {officialRate && t('editorDirectory.rates.official', { rate: formatPrice(officialRate) })}
      </Text>
      {RATE_FIELDS.map((field) => (
        <Text key={field} variant="caption" color="textSecondary" align="center" style={{ width }}>
          {t(`editorDirectory.rates.${field}`)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: spacing.md },
  officialRate: { flex: 1 },
});
