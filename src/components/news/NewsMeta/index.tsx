import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import type { NewsArticle } from '@/services/generated';

export function NewsMeta({
  article,
}: {
  article: Pick<NewsArticle, 'scope' | 'status' | 'publishedAt'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useCityTime();
  return (
    <Row wrap>
      <Badge
        label={t(`news.scope.${article.scope}`)}
        tone={article.scope === 'city' ? 'primary' : 'neutral'}
      />
      {article.status === 'archived' && <Badge label={t('news.archived')} tone="warning" />}
      {article.publishedAt && (
        <Text variant="caption" color="textSecondary">
          {formatAge(article.publishedAt)}
        </Text>
      )}
    </Row>
  );
}
