import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingSummary } from '@/components/reviews/RatingSummary';
import { ReviewRow } from '@/components/reviews/ReviewRow';
import { ReviewSheets } from '@/components/reviews/ReviewSheets';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { useOrganizationReviews } from '@/hooks/reviews/useOrganizationReviews';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

export default function OrganizationReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const organization = useCachedQuery(api.endpoints.getOrganization, { id }).data;
  const reviews = useOrganizationReviews(id);
  const name = organization?.name ?? '';

  return (
    <ReviewSheets>
      <Stack.Screen options={{ title: name || t('reviews.title') }} />
      <QueryList
        query={reviews}
        header={organization && <RatingSummary organization={organization} />}
        getKey={(review) => review.id}
        renderItem={(review, position) => (
          <CardRow {...position}>
            <ReviewRow review={review} organization={{ id, name }} />
          </CardRow>
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('reviews.emptyTitle'),
          text: t('reviews.emptyText'),
        }}
      />
    </ReviewSheets>
  );
}
