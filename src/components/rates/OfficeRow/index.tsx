import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OpenStatusText } from '@/components/organizations/OpenStatusText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { OfficeRanking } from '@/hooks/rates/useOfficeRanking';
import { useCityTime } from '@/hooks/useCityTime';
import { useDistanceText } from '@/hooks/useDistanceText';
import type { RankedOffice } from '@/services/generated';
import { isRateStale } from '@/services/officeRates';
import { useAppSelector } from '@/store/hooks';
import { selectAmount } from '@/store/rateSelection';
import { spacing } from '@/theme';
import {
  computeTotal,
  computeTotalDifference,
  formatSigned,
  formatTenge,
  getTrend,
} from '@/utils/money';

import { RateCells } from '../RateCells';

/** On a narrower window, the name and the address take the full width above the rates. */
const MIN_WIDTH_WITH_INLINE_NAME = 360;

interface Props {
  office: RankedOffice;
  ranking: OfficeRanking;
}

export function OfficeRow({ office, ranking: { side, bestOffice, bestRates } }: Props): ReactNode {
  const { t } = useTranslation();
  const { now, countDaysFromToday, formatTime, formatDateTime } = useCityTime();
  const { width, fontScale } = useWindowDimensions();
  const distanceText = useDistanceText(office);
  const isBest = office.organizationId === bestOffice?.organizationId;
  const isNarrow = width / fontScale < MIN_WIDTH_WITH_INLINE_NAME;
  const formatUpdate = countDaysFromToday(office.updatedAt) === 0 ? formatTime : formatDateTime;
  const updateTime = formatUpdate(office.updatedAt);
  const heading = (
    <View>
      <Text variant="subheading" numberOfLines={2}>
        {office.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {[distanceText, office.address].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );

  return (
    <Touchable
      onPress={() => router.push(`/organizations/${office.organizationId}`)}
      style={styles.row}
    >
      {isNarrow && heading}
      <Row>
        <View style={styles.details}>
          {!isNarrow && heading}
          <OpenStatusText status={office.openStatus} />
        </View>
        <RateCells rate={office} highlightedSide={isBest ? side : undefined} />
      </Row>
      <Row wrap>
        {isBest && <Badge tone="accent" label={t('rates.offices.best')} />}
        {isRateStale(office, now) && <Badge tone="warning" label={t('rates.stale')} />}
        <Row gap={3}>
          <Icon name="sync-outline" size={13} color="textSecondary" />
          <Text
            variant="caption"
            color="textSecondary"
            aria-label={t('rates.offices.updated', { time: updateTime })}
          >
            {updateTime}
          </Text>
        </Row>
        <OfficeTotal rate={office[side]} bestRate={bestRates[side]} />
      </Row>
    </Touchable>
  );
}

/** A component of its own, so that typing an amount re-renders only the totals. */
function OfficeTotal({ rate, bestRate }: { rate: string; bestRate?: string }): ReactNode {
  const { t } = useTranslation();
  const amount = useAppSelector(selectAmount);
  if (!amount || !bestRate) return null;
  const difference = computeTotalDifference(amount, rate, bestRate);
  const differenceText = formatSigned(difference, formatTenge);
  return (
    <Row wrap style={styles.total}>
      {getTrend(difference) !== 'flat' && (
        <Text
          variant="caption"
          color="textSecondary"
          tabular
          aria-label={t('rates.offices.difference', { difference: differenceText })}
        >
          {differenceText}
        </Text>
      )}
      <Text variant="caption" weight="semibold" tabular>
        {formatTenge(computeTotal(amount, rate))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  details: { flex: 1, gap: 1 },
  total: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
