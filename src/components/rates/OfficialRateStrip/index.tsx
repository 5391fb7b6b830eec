import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMainOfficialRates } from '@/hooks/rates/useMainOfficialRates';
import { useCityTime } from '@/hooks/useCityTime';
import { useStyles } from '@/hooks/useTheme';
import type { OfficialRateItem } from '@/services/generated';
import { radii, spacing, type Theme } from '@/theme';
import { formatRate, getTrend } from '@/utils/money';

export function OfficialRateStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate } = useCityTime();
  const rates = useMainOfficialRates();
  const [firstRate] = rates;
  if (!firstRate) return null;

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/rates', params: { segment: 'official' } })}
      style={styles.strip}
    >
      <Row gap={2}>
        <Text variant="badge" color="onHeaderSecondary" style={styles.caption}>
          {t('rates.official.stripTitle', { date: formatDate(firstRate.rateDate) })}
        </Text>
        <Icon name="chevron-forward" size={12} color="onHeaderSecondary" />
      </Row>
      <Row>
        {rates.map((rate) => (
          <StripCell key={rate.currency} rate={rate} />
        ))}
      </Row>
    </Touchable>
  );
}

function StripCell({ rate }: { rate: OfficialRateItem }): ReactNode {
  const styles = useStyles(createStyles);
  const trend = getTrend(rate.change);
  return (
    <View style={styles.cell}>
      <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.2}>
        {rate.currency}
      </Text>
      <Row gap={2}>
        <Text variant="subheading" color="onHeader" tabular maxFontSizeMultiplier={1.1}>
          {formatRate(rate.unitRate)}
        </Text>
        {trend !== 'flat' && <Icon name={`caret-${trend}`} size={12} color="onHeader" />}
      </Row>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    strip: { gap: 6 },
    caption: { flexShrink: 1 },
    cell: {
      flex: 1,
      paddingLeft: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.field,
      backgroundColor: colors.headerSurface,
    },
  });
}
