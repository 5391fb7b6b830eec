import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClusteredMap } from '@/components/map/ClusteredMap';
import { MapCard } from '@/components/map/MapCard';
import { MapPin } from '@/components/map/MapPin';
import { RouteSheet } from '@/components/map/RouteSheet';
import { Button } from '@/components/ui/Button';
import type { OfficeRanking } from '@/hooks/rates/useOfficeRanking';
import { useNow } from '@/hooks/useNow';
import { useRouteLauncher } from '@/hooks/useRouteLauncher';
import { findClusterRate, isRateStale } from '@/services/officeRates';
import { spacing } from '@/theme';
import { formatRate } from '@/utils/money';
import { resolveOpenState } from '@/utils/openStatus';
import { REGION_WIDTHS } from '@/utils/region';

import { OfficeRow } from '../OfficeRow';

const RATE_PIN_WIDTH = 64;

/** The offices with their rate on the pin. The best one is selected until the user picks another. */
export function OfficeMap({ ranking }: { ranking: OfficeRanking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { openRoute, routeSheet } = useRouteLauncher();
  const { query, side, bestOffice } = ranking;
  const [chosenId, setChosenId] = useState<string>();
  const offices = useMemo(
    () => query.data?.map((office) => ({ ...office, id: office.organizationId })) ?? [],
    [query.data],
  );
  const selectedOffice =
    offices.find(({ id }) => id === chosenId) ??
    offices.find(({ id }) => id === bestOffice?.organizationId) ??
    offices[0];

  return (
    <>
      <ClusteredMap
        items={offices}
        getLabel={(office) => `${office.name}, ${formatRate(office[side])}`}
        describeCluster={(members) => formatRate(findClusterRate(members, side, now))}
        clusterRadius={RATE_PIN_WIDTH}
        userRegionWidth={REGION_WIDTHS.city}
        selectedItem={selectedOffice}
        onSelect={(office) => setChosenId(office?.id)}
        renderPin={(office, isSelected) => (
          <MapPin
            text={formatRate(office[side])}
            icon={isRateStale(office, now) ? 'time-outline' : undefined}
            isSelected={isSelected}
            isClosed={resolveOpenState(office.openStatus, now) === 'closed'}
          />
        )}
        footer={
          selectedOffice && (
            <MapCard>
              <OfficeRow office={selectedOffice} ranking={ranking} />
              <Button
                compact
                icon="navigate"
                label={t('map.route.action')}
                onPress={() => openRoute(selectedOffice)}
                style={styles.route}
              />
            </MapCard>
          )
        }
      />
      <RouteSheet {...routeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  route: { marginHorizontal: 14, marginBottom: spacing.md },
});
