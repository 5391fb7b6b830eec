import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapCard } from '@/components/map/MapCard';
import { RouteSheet } from '@/components/map/RouteSheet';
import { OrganizationRow } from '@/components/organizations/OrganizationRow';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLinks } from '@/hooks/useLinks';
import { useRouteLauncher } from '@/hooks/useRouteLauncher';
import { api, type OrganizationSummary, type Pin } from '@/services/generated';

interface Props {
  pin: Pin;
  /** The list's row for `pin`, which saves a request. */
  summary: OrganizationSummary | undefined;
}

/** Shows what the pin knows at once, and the rest when it arrives. */
export function PreviewCard({ pin, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const { openRoute, routeSheet } = useRouteLauncher();
  const detail = useCachedQuery(
    api.endpoints.getOrganization,
    summary ? skipToken : { id: pin.id },
  );
  const organization = summary ?? detail.data;
  const phone = organization?.phone;

  return (
    <MapCard>
      <OrganizationRow organization={organization ?? pin} />
      <Row style={styles.actions}>
        <Button
          compact
          icon="navigate"
          label={t('map.route.action')}
          onPress={() => openRoute(pin)}
          style={styles.action}
        />
        {phone && (
          <Button
            compact
            variant="secondary"
            icon="call"
            label={t('organization.actions.call')}
            onPress={() => openLink(`tel:${phone}`)}
            style={styles.action}
          />
        )}
      </Row>
      <RouteSheet {...routeSheet} />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
  action: { flexGrow: 1, flexShrink: 1 },
});
