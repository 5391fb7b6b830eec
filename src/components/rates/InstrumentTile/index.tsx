import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import type { QuoteSymbol } from '@/services/generated';
import { BASE_CURRENCIES } from '@/services/quotes';
import { radii, sizes, type Theme } from '@/theme';
import { CURRENCY_SIGNS } from '@/utils/money';

const GOLD_SIGN = 'Au';

export function InstrumentTile({ symbol }: { symbol: QuoteSymbol }): ReactNode {
  const styles = useStyles(createStyles);
  const currency = BASE_CURRENCIES[symbol];
  return (
    <View aria-hidden style={styles.tile}>
      {symbol === 'BRENT' ? (
        <Icon name="water" size={20} color="primary" />
      ) : (
        <Text variant="heading" color="primary" allowFontScaling={false}>
          {currency ? CURRENCY_SIGNS[currency] : GOLD_SIGN}
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.field,
      backgroundColor: colors.primaryContainer,
    },
  });
}
