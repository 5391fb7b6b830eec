import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stars } from '@/components/reviews/Stars';
import { QueryList } from '@/components/states/QueryList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useModeration } from '@/hooks/editor/useModeration';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorContentApi } from '@/services/editorContent';
import type { ModeratedReview, ReviewStatus } from '@/services/generated';

import { ModerationCard } from '../ModerationCard';
import type { Author } from '../SuspensionSheet';

const FILTERS = ['reported', 'visible', 'hidden'] as const;

export function ReviewQueue({
  onAuthorPress,
}: {
  onAuthorPress: (author: Author) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { decideReview, pendingIds } = useModeration();
  const [status, setStatus] = useState<ReviewStatus>('reported');
  const query = usePagedQuery(
    editorContentApi.endpoints.listModeratedReviewPages,
    { status },
    { persist: false },
  );

  function renderReview(review: ModeratedReview): ReactElement {
    return (
      <ModerationCard
        item={review}
        isPending={pendingIds.includes(review.id)}
        onAuthorPress={onAuthorPress}
        actions={[
          review.status !== 'hidden' && {
            label: t('editorContent.moderation.hide'),
            variant: 'danger',
            onPress: () => decideReview(review.id, { status: 'hidden' }),
          },
          review.status !== 'visible' && {
            label: t(`editorContent.moderation.${review.status === 'hidden' ? 'restore' : 'keep'}`),
            onPress: () => decideReview(review.id, { status: 'visible' }),
          },
        ]}
      >
        <Touchable
          role="link"
          hitSlop={11}
          onPress={() => router.push(`/organizations/${review.organizationId}`)}
        >
          <Text variant="subheading" color="primary">
            {review.organizationName}
          </Text>
        </Touchable>
        <Stars value={review.stars} />
        {review.text ? <Text>{review.text}</Text> : null}
      </ModerationCard>
    );
  }

  return (
    <QueryList
      query={query}
      listKey={status}
      getKey={(review) => review.id}
      renderItem={renderReview}
      skeleton={<SkeletonRows count={4} tileSize={0} />}
      empty={{
        icon: 'checkmark-done-outline',
        ...t(`editorContent.moderation.empty.${status === 'reported' ? 'reviews' : 'decided'}`, {
          returnObjects: true,
        }),
      }}
      filters={
        <ChoiceChips
          options={FILTERS.map((value) => ({
            value,
            label: t(`editorContent.moderation.filters.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    />
  );
}
