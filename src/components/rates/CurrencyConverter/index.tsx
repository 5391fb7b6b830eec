import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { OfficialRateItem } from '@/services/generated';
import { sizes } from '@/theme';
import { parseDecimalInput } from '@/utils/decimal';
import { convertFromTenge, convertToTenge, CURRENCY_SIGNS, formatAmount } from '@/utils/money';

import { AmountField } from '../AmountField';

const ICON_SIZE = 16;

/** Two linked amounts: the field that was edited last determines the other. */
export function CurrencyConverter({ rate }: { rate: OfficialRateItem }): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState({ text: '100', isTenge: false });
  const amount = parseDecimalInput(source.text);
  const convertAmount = source.isTenge ? convertFromTenge : convertToTenge;
  const convertedText = amount === null ? '' : formatAmount(convertAmount(amount, rate));

  return (
    <Row gap={6} style={styles.converter}>
      <View style={styles.field}>
        <AmountField
          label={t('rates.amount.label', { currency: rate.currency })}
          unit={rate.currency}
          text={source.isTenge ? convertedText : source.text}
          onChangeText={(text) => setSource({ text, isTenge: false })}
        />
      </View>
      <View style={styles.icon}>
        <Icon name="swap-horizontal" size={ICON_SIZE} color="textSecondary" />
      </View>
      <View style={styles.field}>
        <AmountField
          label={t('rates.amount.tengeLabel')}
          unit={CURRENCY_SIGNS.KZT}
          text={source.isTenge ? source.text : convertedText}
          onChangeText={(text) => setSource({ text, isTenge: true })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  converter: { alignItems: 'flex-start' },
  field: { flex: 1 },
  icon: { marginTop: (sizes.field - ICON_SIZE) / 2 },
});
