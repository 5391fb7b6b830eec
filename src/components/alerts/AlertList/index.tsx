import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InstrumentTile } from '@/components/rates/InstrumentTile';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import type { AlertCollection } from '@/hooks/alerts/useAlerts';
import { useCityTime } from '@/hooks/useCityTime';
import { formatThreshold } from '@/services/alerts';
import type { Alert } from '@/services/generated';
import { spacing } from '@/theme';

import { PushNotice } from '../PushNotice';

interface Props {
  collection: AlertCollection;
  onEdit: (alert: Alert) => void;
}

export function AlertList({ alerts, ...props }: Props & { alerts: Alert[] }): ReactNode {
  if (alerts.length === 0) return null;
  return (
    <>
      {alerts.some(({ enabled }) => enabled) && <PushNotice {...props.collection.pushDelivery} />}
      <CardGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} {...props} />
        ))}
      </CardGroup>
    </>
  );
}

function AlertRow({ alert, collection, onEdit }: Props & { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useCityTime();
  // Holds the switch in its new position until the list is refetched.
  const [pendingEnabled, setPendingEnabled] = useState<boolean>();
  if (pendingEnabled === alert.enabled) setPendingEnabled(undefined);
  const title = t(`rates.instruments.${alert.symbol}.title`);
  const condition = t(`alerts.conditions.${alert.window}`, {
    threshold: formatThreshold(alert.thresholdPct),
  });

  async function handleToggle(enabled: boolean): Promise<void> {
    setPendingEnabled(enabled);
    const result = await collection.saveAlert({ ...alert, enabled }, { resumesAfterSignIn: true });
    if (result === 'failed') setPendingEnabled(undefined);
  }

  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onEdit(alert)} style={styles.button}>
        <InstrumentTile symbol={alert.symbol} />
        <View style={styles.labels}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption">{condition}</Text>
          {alert.lastFiredAt && (
            <Text variant="caption" color="textSecondary">
              {t('alerts.lastFired', { time: formatDateTime(alert.lastFiredAt) })}
            </Text>
          )}
        </View>
      </Touchable>
      <Toggle
        label={`${title}, ${condition}`}
        value={pendingEnabled ?? alert.enabled}
        onChange={handleToggle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
