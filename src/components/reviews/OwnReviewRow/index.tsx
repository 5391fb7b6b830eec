import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReviewBody, ReviewMeta } from '../ReviewBody';
import { useReviewActions } from '../ReviewSheets';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { OwnReview } from '@/services/generated';
import { spacing } from '@/theme';

/** A review in the user's own list; it opens its organization. */
export function OwnReviewRow({ review }: { review: OwnReview }): ReactNode {
  const { t } = useTranslation();
  const { openReviewForm } = useReviewActions();
  const { organizationId: id, organizationName: name } = review;

  return (
    <Row gap={0} style={styles.row}>
      <Touchable onPress={() => router.push(`/organizations/${id}`)} style={styles.review}>
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <ReviewMeta review={review} />
        <ReviewBody review={review} />
      </Touchable>
      <IconButton
        icon="create-outline"
        color="primary"
        label={t('reviews.edit')}
        onPress={() => openReviewForm({ id, name })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: spacing.xs },
  review: { flex: 1, gap: spacing.xs, padding: 10, paddingRight: 0 },
});
