import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { useStyles } from '@/hooks/useTheme';
import { getLocalName } from '@/locales';
import type { OfficialRateItem } from '@/services/generated';
import { radii, sizes, spacing, type Theme } from '@/theme';
import { appendCurrencySign, formatRate, formatSigned, getTrend } from '@/utils/money';

import { TREND_COLORS } from '../TrendLine';

interface Props {
  rate: OfficialRateItem;
  isSelected: boolean;
  onPress: () => void;
}

export function OfficialRateRow({ rate, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const language = useLanguage();
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.row}>
      <View style={[styles.code, isSelected && styles.selectedCode]}>
        <Text variant="badge" color={isSelected ? 'onPrimary' : 'primary'} allowFontScaling={false}>
          {rate.currency}
        </Text>
      </View>
      <Text style={styles.name}>{getLocalName(rate, language)}</Text>
      <View style={styles.values}>
        <Text variant="subheading" tabular>
          {appendCurrencySign(formatRate(rate.unitRate), 'KZT')}
        </Text>
        <Text variant="caption" color={TREND_COLORS[getTrend(rate.change)]} tabular>
          {rate.change ? formatSigned(rate.change, formatRate) : '—'}
        </Text>
      </View>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: 10,
    },
    code: {
      width: sizes.touchTarget,
      height: sizes.chip,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.cell,
      backgroundColor: colors.primaryContainer,
    },
    selectedCode: { backgroundColor: colors.primary },
    name: { flex: 1 },
    values: { alignItems: 'flex-end' },
  });
}
