import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionPlaceholder } from '@/components/states/SectionPlaceholder';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { ListState } from '@/hooks/usePagedQuery';
import type { OrganizationDetail, ReviewItem } from '@/services/generated';

import { RatingSummary } from '../RatingSummary';
import { ReviewRow } from '../ReviewRow';

const PREVIEW_COUNT = 5;

interface Props {
  organization: OrganizationDetail;
  query: ListState<ReviewItem>;
}

/** The rating and the newest reviews, with a link to the whole list. */
export function ReviewsPreview({ organization, query }: Props): ReactNode {
  const { t } = useTranslation();
  const reviews = query.data ?? [];

  return (
    <>
      <SectionTitle>{t('reviews.title')}</SectionTitle>
      <RatingSummary organization={organization} />
      {!query.data && organization.ratingCount > 0 && (
        <SectionPlaceholder
          query={query}
          skeleton={<SkeletonRows count={2} />}
          offlineText={t('reviews.offline')}
          failureText={t('reviews.loadFailed')}
        />
      )}
      {reviews.length > 0 && (
        <CardGroup>
          {reviews.slice(0, PREVIEW_COUNT).map((review) => (
            <ReviewRow key={review.id} review={review} organization={organization} />
          ))}
          {reviews.length > PREVIEW_COUNT && (
            <Button
              label={t('reviews.showAll')}
              variant="text"
              onPress={() => router.push(`/organizations/${organization.id}/reviews`)}
            />
          )}
        </CardGroup>
      )}
    </>
  );
}
