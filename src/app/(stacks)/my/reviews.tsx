import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnReviewRow } from '@/components/reviews/OwnReviewRow';
import { ReviewSheets } from '@/components/reviews/ReviewSheets';
import { QueryList } from '@/components/states/QueryList';
import { SignedInOnly } from '@/components/states/SignedInOnly';
import { CardRow } from '@/components/ui/Card';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { reviewsApi } from '@/services/reviews';

export default function OwnReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('reviews.own.title') }} />
      <SignedInOnly>
        <OwnReviewList />
      </SignedInOnly>
    </>
  );
}

function OwnReviewList(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(reviewsApi.endpoints.listOwnReviewPages, {});
  return (
    <ReviewSheets>
      <QueryList
        query={query}
        skeleton={<SkeletonRows tileSize={0} />}
        getKey={(review) => review.id}
        renderItem={(review, position) => (
          <CardRow {...position}>
            <OwnReviewRow review={review} />
          </CardRow>
        )}
        empty={{
          icon: 'star-outline',
          title: t('reviews.own.emptyTitle'),
          text: t('reviews.own.emptyText'),
          actions: [
            { label: t('profile.openDirectory'), onPress: () => router.dismissTo('/directory') },
          ],
        }}
      />
    </ReviewSheets>
  );
}
