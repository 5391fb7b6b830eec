import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryPlaceholder } from '@/components/states/QueryView';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useOwnReview } from '@/hooks/reviews/useOwnReview';
import { useWrite } from '@/hooks/useWrite';
import { useDeleteReviewMutation } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { reviewDraftRemoved } from '@/store/reviewDrafts';
import { radii } from '@/theme';

import { ReviewForm } from '../ReviewForm';

interface Props {
  organization: { id: string; name: string };
  onClose: () => void;
}

/** Writes, edits and deletes the signed-in user's review. It is open while it is mounted. */
export function ReviewSheet({ organization, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const [deleteReview] = useDeleteReviewMutation();
  const query = useOwnReview(organization.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const review = query.data;

  async function confirmDeletion(id: string): Promise<void> {
    const result = await runWrite(() => deleteReview({ id }).unwrap(), {
      successMessage: t('reviews.deletion.done'),
    });
    if (!result.ok) return;
    onClose();
    dispatch(reviewDraftRemoved(organization.id));
  }

  if (isDeleting && review) {
    return (
      <ConfirmSheet
        isOpen
        onClose={() => setIsDeleting(false)}
        title={t('reviews.deletion.title')}
        text={t('reviews.deletion.text')}
        confirmLabel={t('common.delete')}
        onConfirm={() => confirmDeletion(review.id)}
      />
    );
  }

  return (
    <Sheet isOpen onClose={onClose}>
      <View>
        <Text variant="heading" role="heading" align="center">
          {t('reviews.yourReview')}
        </Text>
        <Text color="textSecondary" align="center" numberOfLines={2}>
          {organization.name}
        </Text>
      </View>
      {/* Saving replaces the stored review, so the form waits until that is known. */}
      {review === undefined ? (
        <QueryPlaceholder
          query={query}
          skeleton={<SkeletonBlock height={284} radius={radii.field} />}
        />
      ) : (
        <ReviewForm
          organizationId={organization.id}
          review={review}
          onSaved={onClose}
          onDelete={() => setIsDeleting(true)}
        />
      )}
    </Sheet>
  );
}
