import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCityTime } from '@/hooks/useCityTime';
import { api, type OfficialRateItem } from '@/services/generated';
import { containsWords } from '@/utils/textFilter';

import { CurrencyConverter } from '../CurrencyConverter';
import { OfficialRateRow } from '../OfficialRateRow';
import { RatesHeader, RatesHeaderCaption } from '../RatesHeader';

function matchesSearch({ currency, nameRu, nameKk }: OfficialRateItem, search: string): boolean {
  return containsWords(`${currency} ${nameRu} ${nameKk}`, search);
}

export function OfficialSegment(): ReactNode {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listOfficialRates, {});
  const [search, setSearch] = useState('');
  const [currency, setCurrency] = useState<string>();
  const rates = query.data?.items;
  const selectedRate = rates?.find((rate) => rate.currency === currency) ?? rates?.[0];
  const matchingRates = rates?.filter((rate) => matchesSearch(rate, search));

  return (
    <>
      <RatesHeader segment="official">
        {selectedRate && <RateDates rate={selectedRate} />}
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('rates.official.search')}
        />
      </RatesHeader>
      <QueryList
        query={{ ...query, data: matchingRates }}
        listKey={search}
        filters={selectedRate && <CurrencyConverter rate={selectedRate} />}
        header={
          !!matchingRates?.length && (
            <Text variant="caption" color="textSecondary">
              {t('rates.official.hint')}
            </Text>
          )
        }
        getKey={(rate) => rate.currency}
        renderItem={(rate, position) => (
          <CardRow {...position}>
            <OfficialRateRow
              rate={rate}
              isSelected={rate === selectedRate}
              onPress={() => setCurrency(rate.currency)}
            />
          </CardRow>
        )}
        empty={
          selectedRate
            ? {
                icon: 'search-outline',
                title: t('rates.official.notFound.title'),
                text: t('rates.official.notFound.text'),
                actions: [{ label: t('rates.official.showAll'), onPress: () => setSearch('') }],
              }
            : {
                icon: 'business-outline',
                title: t('rates.official.empty.title'),
                text: t('rates.official.empty.text'),
              }
        }
      />
    </>
  );
}

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function RateDates({ rate: { fixedOn, rateDate } }: { rate: OfficialRateItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, toCityClock } = useCityTime();
  const text = t('rates.official.dates', {
    weekday: t(`rates.official.weekdays.${WEEKDAYS[toCityClock(fixedOn).day()]}`),
    fixedOn: formatDate(fixedOn),
    rateDate: formatDate(rateDate),
  });
  return <RatesHeaderCaption icon="calendar-outline" text={text} />;
}
