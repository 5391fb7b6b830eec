import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAlertForm } from '@/hooks/alerts/useAlertForm';
import type { AlertCollection } from '@/hooks/alerts/useAlerts';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { ALERT_WINDOWS, type AlertDraft, findAlert, formatThreshold } from '@/services/alerts';
import { api } from '@/services/generated';
import { formatQuotePrice } from '@/services/quotes';
import { spacing } from '@/theme';
import { computePercentage } from '@/utils/money';

import { PushNotice } from '../PushNotice';
import { ThresholdField } from '../ThresholdField';

interface Props {
  draft: AlertDraft;
  collection: AlertCollection;
  onClose: () => void;
}

export function AlertSheet({ draft, collection, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useAlertForm(draft, collection.saveAlert, onClose);
  const { values, thresholdPct, status } = form;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const alerts = collection.query.data ?? [];
  const isStored = alerts.some(({ id }) => id === draft.id);
  const replacedAlert = findAlert(alerts, draft.symbol, values.window);

  async function handleDelete(): Promise<void> {
    if (await collection.deleteAlert(draft.id)) onClose();
  }

  if (status === 'undeliverable') {
    return (
      <Sheet isOpen onClose={onClose} title={t('alerts.saved')}>
        <PushNotice {...collection.pushDelivery} />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        isOpen
        onClose={() => setIsConfirmingDeletion(false)}
        title={t('alerts.delete.title')}
        text={t('alerts.delete.text')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />
    );
  }

  return (
    <Sheet isOpen onClose={onClose}>
      <Row>
        <Text variant="heading" role="heading" style={styles.title}>
          {t(`alerts.sheetTitles.${draft.symbol}`)}
        </Text>
        <Toggle
          label={t('alerts.enabled')}
          value={values.enabled}
          onChange={(enabled) => form.changeValues({ enabled })}
        />
      </Row>
      <ThresholdField
        text={values.thresholdText}
        onChangeText={(thresholdText) => form.changeValues({ thresholdText })}
      />
      <SegmentedControl
        options={ALERT_WINDOWS.map((value) => ({ value, label: t(`alerts.windows.${value}`) }))}
        value={values.window}
        onChange={(window) => form.changeValues({ window })}
      />
      {thresholdPct !== null && (
        <AlertExplanation {...draft} {...values} thresholdPct={thresholdPct} />
      )}
      {replacedAlert && replacedAlert.id !== draft.id && (
        <Notice
          tone="warning"
          text={t('alerts.replaces', {
            threshold: formatThreshold(replacedAlert.thresholdPct),
          })}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t('common.save')}
          disabled={thresholdPct === null}
          isBusy={status === 'saving'}
          onPress={form.submit}
        />
        {isStored && (
          <Button
            label={t('alerts.delete.action')}
            variant="dangerText"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </View>
    </Sheet>
  );
}

/** States the threshold in money at the latest price, or in percent while that is unknown. */
function AlertExplanation({ symbol, thresholdPct, window, enabled }: AlertDraft): ReactNode {
  const { t } = useTranslation();
  const quotes = useCachedQuery(api.endpoints.listQuotes, undefined).data?.items;
  const quote = quotes?.find((item) => item.symbol === symbol);
  const change = quote
    ? formatQuotePrice(computePercentage(quote.value, thresholdPct), quote.unit)
    : `${formatThreshold(thresholdPct)}%`;
  return (
    <Notice
      text={enabled ? t(`alerts.explanations.${window}`, { change }) : t('alerts.disabledNote')}
    />
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, actions: { gap: spacing.xs } });
