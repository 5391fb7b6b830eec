import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadNewsCard, NewsListSkeleton, NewsRow } from '@/components/news/NewsCard';
import { NewsHeader } from '@/components/news/NewsHeader';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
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
          <ChipRow>
            {SCOPE_FILTERS.map((filter) => (
              <Chip
                key={filter ?? 'all'}
                label={filter ? t(`news.scope.${filter}`) : t('common.all')}
                isSelected={filter === scope}
                onPress={() => setScope(filter)}
              />
            ))}
          </ChipRow>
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
