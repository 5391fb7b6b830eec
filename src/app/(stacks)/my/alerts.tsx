import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertList } from '@/components/alerts/AlertList';
import { AlertSheet } from '@/components/alerts/AlertSheet';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { SignedInOnly } from '@/components/states/SignedInOnly';
import { StateMessage } from '@/components/states/StateMessage';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAccountState } from '@/hooks/useAccountState';
import { type AlertDraft, createAlertDraft } from '@/services/alerts';
import { QUOTE_SYMBOLS } from '@/services/quotes';

export default function MyAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('alerts.title') }} />
      <SignedInOnly>
        <MyAlerts />
      </SignedInOnly>
    </>
  );
}

function MyAlerts(): ReactNode {
  const { t } = useTranslation();
  const collection = useAlerts();
  const { query } = collection;
  const [draft, setDraft] = useAccountState<AlertDraft>();
  const [isChoosingSymbol, setIsChoosingSymbol] = useState(false);
  const addAction = { label: t('alerts.add'), onPress: () => setIsChoosingSymbol(true) };

  return (
    <>
      <ScrollPage onRefresh={query.refresh}>
        <QueryView query={query} skeleton={<SkeletonRows count={3} />}>
          {(alerts) =>
            alerts.length > 0 ? (
              <>
                <AlertList alerts={alerts} collection={collection} onEdit={setDraft} />
                <Button icon="add" variant="secondary" {...addAction} />
              </>
            ) : (
              <StateMessage
                icon="notifications-outline"
                title={t('alerts.empty.title')}
                text={t('alerts.empty.text')}
                actions={[addAction]}
              />
            )
          }
        </QueryView>
      </ScrollPage>
      <OptionSheet
        title={t('alerts.chooseInstrument')}
        isOpen={isChoosingSymbol}
        onClose={() => setIsChoosingSymbol(false)}
        options={QUOTE_SYMBOLS.map((value) => ({
          value,
          label: t(`rates.instruments.${value}.name`),
        }))}
        onSelect={(symbol) => setDraft(createAlertDraft(symbol, query.data ?? []))}
      />
      {draft && <AlertSheet draft={draft} collection={collection} onClose={() => setDraft(null)} />}
    </>
  );
}
