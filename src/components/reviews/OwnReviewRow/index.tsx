import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { OwnReview } from '@/services/generated';
import { sizes, spacing } from '@/theme';

import { ReviewBody, ReviewMeta } from '../ReviewBody';
import { useReviewActions } from '../ReviewSheets';

/** A review in the user's own list; it opens its organization. */
export function OwnReviewRow({ review }: { review: OwnReview }): ReactNode {
  const { t } = useTranslation();
  const { openReviewForm } = useReviewActions();
  const { organizationId: id, organizationName: name } = review;

  return (
    <View>
      <Touchable onPress={() => router.push(`/organizations/${id}`)} style={styles.review}>
        <Text variant="subheading" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <ReviewMeta review={review} />
        <ReviewBody review={review} />
      </Touchable>
      <View style={styles.edit}>
        <IconButton
          icon="create-outline"
          color="primary"
          label={t('reviews.edit')}
          onPress={() => openReviewForm({ id, name })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: 6, padding: 14 },
  name: { marginRight: sizes.touchTarget - spacing.sm },
  edit: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
