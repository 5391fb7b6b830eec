import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import type { ReviewItem } from '@/services/generated';

import { Stars } from '../Stars';

export function ReviewMeta({ review }: { review: ReviewItem }): ReactNode {
  const { formatDate } = useCityTime();
  return (
    <Row wrap>
      <Stars value={review.stars} size={14} />
      <Text variant="caption" color="textSecondary">
        {formatDate(review.createdAt)}
      </Text>
    </Row>
  );
}

/** The server sends a hidden review only to its author. */
export function ReviewBody({ review }: { review: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {review.text ? <Text>{review.text}</Text> : null}
      {review.status === 'hidden' && (
        <Notice tone="error" icon="eye-off-outline" text={t('reviews.hidden')} />
      )}
    </>
  );
}
