import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCityTime } from '@/hooks/useCityTime';
import { api, type Quote } from '@/services/generated';
import { BASE_CURRENCIES } from '@/services/quotes';

import { QuoteCard } from '../QuoteCard';
import { QuoteCredit } from '../QuoteCredit';
import { RatesHeader, RatesHeaderCaption, showSegment } from '../RatesHeader';

/** A quote that is this much older than the newest one shows its own time. */
const MAX_QUOTE_LAG_MS = 60 * 60 * 1000;

export function MarketSegment(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useCityTime();
  const query = useCachedQuery(api.endpoints.listQuotes, undefined);
  const quotes = query.data?.items ?? [];
  const updatedAt = Math.max(0, ...quotes.map((quote) => Date.parse(quote.at)));

  return (
    <>
      <RatesHeader segment="market">
        <RatesHeaderCaption
          icon="radio-outline"
          text={
            updatedAt
              ? t('rates.market.updated', { time: formatDateTime(updatedAt) })
              : t('rates.market.description')
          }
        />
      </RatesHeader>
      <ScrollPage onRefresh={query.refresh}>
        <QueryView query={query} skeleton={<SkeletonRows count={5} />}>
          {() =>
            quotes.length > 0 ? (
              <QuoteSections quotes={quotes} updatedAt={updatedAt} />
            ) : (
              <StateMessage
                icon="trending-up-outline"
                title={t('rates.market.empty.title')}
                text={t('rates.market.empty.text')}
                actions={[
                  { label: t('rates.showOfficial'), onPress: () => showSegment('official') },
                ]}
              />
            )
          }
        </QueryView>
      </ScrollPage>
    </>
  );
}

function QuoteSections({ quotes, updatedAt }: { quotes: Quote[]; updatedAt: number }): ReactNode {
  const { t } = useTranslation();
  const sections = [
    { name: 'currencies', items: quotes.filter(({ symbol }) => symbol in BASE_CURRENCIES) },
    { name: 'commodities', items: quotes.filter(({ symbol }) => !(symbol in BASE_CURRENCIES)) },
  ] as const;
  return (
    <>
      {sections.map(({ name, items }) => (
        <Fragment key={name}>
          {items.length > 0 && <SectionTitle>{t(`rates.market.${name}`)}</SectionTitle>}
          {items.map((quote) => (
            <QuoteCard
              key={quote.symbol}
              quote={quote}
              showsTime={updatedAt - Date.parse(quote.at) > MAX_QUOTE_LAG_MS}
            />
          ))}
        </Fragment>
      ))}
      <QuoteCredit />
    </>
  );
}
