import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  rateSelectionChanged,
  selectAmount,
  selectAmountText,
  selectCurrency,
} from '@/store/rateSelection';
import { spacing } from '@/theme';
import { computeTotal, CURRENCY_SIGNS, formatTenge } from '@/utils/money';

import { AmountField } from '../AmountField';

/** The remembered amount, with its total at `bestRate`. */
export function OfficeCalculator({ bestRate }: { bestRate: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const text = useAppSelector(selectAmountText);
  const amount = useAppSelector(selectAmount);
  return (
    <AmountField
      label={t('rates.amount.label', { currency })}
      unit={CURRENCY_SIGNS[currency]}
      text={text}
      onChangeText={(amountText) => dispatch(rateSelectionChanged({ amountText }))}
    >
      {amount && bestRate ? (
        <Text color="textSecondary" align="right" tabular aria-live="polite" style={styles.total}>
          = {formatTenge(computeTotal(amount, bestRate))}
        </Text>
      ) : (
        <Icon name="calculator-outline" size={20} color="textSecondary" />
      )}
    </AmountField>
  );
}

const styles = StyleSheet.create({ total: { marginLeft: 'auto', paddingVertical: spacing.xs } });
