import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadNewsCard, NewsListSkeleton, NewsRow } from '@/components/news/NewsCard';
import { NewsHeader } from '@/components/news/NewsHeader';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useNewsFeed } from '@/hooks/useNewsFeed';
import type { NewsScope } from '@/services/generated';

const SCOPE_FILTERS = [undefined, 'city', 'country'] as const;

export default function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<NewsScope>();
  const feed = useNewsFeed(scope);

  return (
    <>
      <NewsHeader />
      <QueryList
        query={feed}
        filters={
          <ChoiceChips
            options={SCOPE_FILTERS.map((value) => ({
              value,
              label: value ? t(`news.scope.${value}`) : t('common.all'),
            }))}
            value={scope}
            onChange={setScope}
          />
        }
        listKey={scope}
        getKey={(article) => article.id}
        getItemType={(_article, index) => (index === 0 ? 'lead' : 'row')}
        renderItem={(article, { index, isLast }) =>
          index === 0 ? (
            <LeadNewsCard article={article} />
          ) : (
            <CardRow isFirst={index === 1} isLast={isLast}>
              <NewsRow article={article} />
            </CardRow>
          )
        }
        skeleton={<NewsListSkeleton />}
        empty={{
          icon: 'newspaper-outline',
          title: t('news.empty.title'),
          text: t('news.empty.text'),
        }}
      />
    </>
  );
}
