import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PendingRate } from '@/store/rateDrafts';
import { spacing } from '@/theme';
import { getRateKey } from '@/utils/rateEntry';

interface Props extends SheetProps {
  rates: PendingRate[];
  onConfirm: () => void;
}

/** Asks the editor to confirm the rows that are far from the official rate. */
export function UnusualRatesSheet({ rates, onConfirm, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('editorDirectory.rates.unusual.title')}>
      {rates.map(({ rate, draft }) => (
        <View key={getRateKey(rate)} style={styles.group}>
          <Text weight="semibold">{rate.name}</Text>
          <Text variant="heading" tabular>
            {`${rate.currency}  ${draft.buy} / ${draft.sell}`}
          </Text>
          <Text variant="caption" color="warning">
            {draft.rejection?.message}
          </Text>
        </View>
      ))}
      <View style={styles.group}>
        <Button label={t('editorDirectory.rates.unusual.correct')} onPress={sheetProps.onClose} />
        <Button
          label={t('editorDirectory.rates.unusual.confirm')}
          variant="text"
          onPress={onConfirm}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
