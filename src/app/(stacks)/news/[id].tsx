import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CoverPage } from '@/components/layout/CoverPage';
import { ArticleContent } from '@/components/news/ArticleContent';
import { QueryView } from '@/components/states/QueryView';
import { ArticleSkeleton } from '@/components/ui/ArticleSkeleton';
import { Picture } from '@/components/ui/Picture';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLinks } from '@/hooks/useLinks';
import { api } from '@/services/generated';

export default function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { shareItem } = useLinks();
  const query = useCachedQuery(api.endpoints.getArticle, { id });
  const article = query.data;

  return (
    <CoverPage
      title={article?.title}
      cover={
        article?.coverUrl && (
          <Picture
            url={article.coverUrl}
            previewUrl={article.coverThumbUrl}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      onShare={article && (() => shareItem('news', article))}
      onRefresh={query.refresh}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(data) => <ArticleContent article={data} />}
      </QueryView>
    </CoverPage>
  );
}
