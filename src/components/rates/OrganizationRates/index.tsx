import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionPlaceholder } from '@/components/states/SectionPlaceholder';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCityTime } from '@/hooks/useCityTime';
import { api } from '@/services/generated';
import { isRateStale } from '@/services/officeRates';
import { spacing } from '@/theme';

import { RateCells, RateColumnTitles } from '../RateCells';

/** The rates of one exchange office. A rate too old for the ranking stays here with its date. */
export function OrganizationRates({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const { now, formatDateTime } = useCityTime();
  const query = useCachedQuery(api.endpoints.listOrganizationRates, { id: organizationId });
  const rates = query.data?.items;

  if (!rates) {
    return (
      <SectionPlaceholder
        query={query}
        skeleton={<SkeletonRows count={1} tileSize={0} />}
        offlineText={t('rates.organization.offline')}
        failureText={t('rates.organization.loadFailed')}
      />
    );
  }
  if (rates.length === 0) {
    return <Notice icon="cash-outline" text={t('rates.organization.empty')} />;
  }

  return (
    <Card style={styles.card}>
      <RateColumnTitles caption={t('rates.organization.title')} />
      {rates.map((rate) => (
        <Row key={rate.currency} accessible>
          <View style={styles.labels}>
            <Row wrap>
              <Text variant="subheading">{rate.currency}</Text>
              {isRateStale(rate, now) && <Badge tone="warning" label={t('rates.stale')} />}
            </Row>
            <Text variant="caption" color="textSecondary">
              {formatDateTime(rate.updatedAt)}
            </Text>
          </View>
          <RateCells rate={rate} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
