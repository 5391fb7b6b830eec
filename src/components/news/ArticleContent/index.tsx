import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkdownBody } from '@/components/ui/MarkdownBody';
import { Text } from '@/components/ui/Text';
import type { NewsArticle } from '@/services/generated';

import { NewsMeta } from '../NewsMeta';

export function ArticleContent({ article }: { article: NewsArticle }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NewsMeta article={article} />
      <Text variant="title" role="heading">
        {article.title}
      </Text>
      {article.sourceLabel ? (
        <Text variant="caption" color="textSecondary">
          {t('news.source', { source: article.sourceLabel })}
        </Text>
      ) : null}
      <MarkdownBody>{article.bodyMd}</MarkdownBody>
    </>
  );
}
