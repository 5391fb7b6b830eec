import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ReviewItem } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { spacing } from '@/theme';

import { ReviewBody, ReviewMeta } from '../ReviewBody';
import { useReviewActions } from '../ReviewSheets';

interface Props {
  review: ReviewItem;
  organization: { id: string; name: string };
}

/** A review among those of one organization. */
export function ReviewRow({ review, organization }: Props): ReactNode {
  const { t } = useTranslation();
  const { openReviewForm, openReviewMenu } = useReviewActions();
  const isOwn = useAppSelector(selectUser)?.id === review.userId;
  const name = review.authorName || t('common.unnamedUser');

  return (
    <View style={styles.review}>
      <Row gap={spacing.md} style={styles.heading}>
        <Avatar name={review.authorName} />
        <View style={styles.author}>
          <Text weight="semibold" color={isOwn ? 'primary' : 'text'} numberOfLines={1}>
            {isOwn ? t('reviews.yourReview') : name}
          </Text>
          <ReviewMeta review={review} />
        </View>
        {isOwn ? (
          <IconButton
            icon="create-outline"
            color="primary"
            label={t('reviews.edit')}
            onPress={() => openReviewForm(organization)}
          />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            label={t('reviews.openMenu', { name })}
            onPress={() => openReviewMenu(review)}
          />
        )}
      </Row>
      <ReviewBody review={review} />
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  heading: { marginRight: -spacing.sm },
  author: { flex: 1 },
});
