import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertList } from '@/components/alerts/AlertList';
import { AlertSheet } from '@/components/alerts/AlertSheet';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { QuoteCredit } from '@/components/rates/QuoteCredit';
import { QuoteOverview, QuoteOverviewSkeleton } from '@/components/rates/QuoteOverview';
import { ErrorMessage } from '@/components/states/ErrorMessage';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useQuoteDetail } from '@/hooks/rates/useQuoteDetail';
import { useAccountState } from '@/hooks/useAccountState';
import { ALERT_WINDOWS, type AlertDraft, createAlertDraft } from '@/services/alerts';
import type { QuoteSymbol } from '@/services/generated';
import { QUOTE_SYMBOLS } from '@/services/quotes';

export default function QuoteScreen(): ReactNode {
  const params = useLocalSearchParams<{ symbol: string }>();
  const symbol = QUOTE_SYMBOLS.find((knownSymbol) => knownSymbol === params.symbol);
  if (!symbol) return <ErrorMessage error={{ status: 404 }} />;
  return <QuotePage key={symbol} symbol={symbol} />;
}

function QuotePage({ symbol }: { symbol: QuoteSymbol }): ReactNode {
  const { t } = useTranslation();
  const { quoteQuery: query, ...chartProps } = useQuoteDetail(symbol);
  const collection = useAlerts();
  const [draft, setDraft] = useAccountState<AlertDraft>();
  const alerts = collection.query.data?.filter((alert) => alert.symbol === symbol) ?? [];

  return (
    <>
      <Stack.Screen
        options={{
          title: t(`rates.instruments.${symbol}.title`),
          headerRight: () => (
            <IconButton
              icon={
                alerts.some(({ enabled }) => enabled) ? 'notifications' : 'notifications-outline'
              }
              label={t('alerts.configure')}
              onPress={() => setDraft(alerts[0] ?? createAlertDraft(symbol, alerts))}
            />
          ),
        }}
      />
      <ScrollPage onRefresh={query.refresh}>
        <QueryView query={query} skeleton={<QuoteOverviewSkeleton />}>
          {(quote) =>
            quote ? (
              <>
                <QuoteOverview quote={quote} {...chartProps} />
                <AlertList alerts={alerts} collection={collection} onEdit={setDraft} />
                {alerts.length < ALERT_WINDOWS.length && (
                  <Button
                    icon="notifications"
                    label={t(alerts.length > 0 ? 'alerts.add' : 'alerts.create')}
                    variant={alerts.length > 0 ? 'secondary' : 'primary'}
                    onPress={() => setDraft(createAlertDraft(symbol, alerts))}
                  />
                )}
                <QuoteCredit />
              </>
            ) : (
              <StateMessage
                icon="trending-up-outline"
                title={t('rates.market.empty.title')}
                text={t('rates.quote.emptyText')}
                actions={[{ label: t('common.refresh'), onPress: query.refresh }]}
              />
            )
          }
        </QueryView>
      </ScrollPage>
      {draft && <AlertSheet draft={draft} collection={collection} onClose={() => setDraft(null)} />}
    </>
  );
}
