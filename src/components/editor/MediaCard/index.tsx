import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SkeletonBlock, SkeletonLines } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ModeratedMedia } from '@/services/generated';

import { ModerationCard } from '../ModerationCard';
import type { Author } from '../SuspensionSheet';

const PREVIEW_ASPECT_RATIO = 1.6;

interface Props {
  item: ModeratedMedia;
  isPending: boolean;
  onOpen: () => void;
  onApprove: () => void;
  onReject: () => void;
  onAuthorPress: (author: Author) => void;
}

export function MediaCard({ onOpen, onApprove, onReject, ...cardProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { item } = cardProps;
  const isApproved = item.status === 'approved';

  const preview = item.fileUrl && (
    <Touchable aria-label={t(`editorContent.moderation.open.${item.type}`)} onPress={onOpen}>
      <MediaThumbnail item={item} style={styles.preview} />
    </Touchable>
  );
  const footnote = item.isConverting ? (
    <Notice icon="hourglass-outline" text={t('editorContent.moderation.converting')} />
  ) : (
    item.rejectReason && (
      <Notice tone="error" text={t('media.rejectReason', { reason: item.rejectReason })} />
    )
  );

  return (
    <ModerationCard
      {...cardProps}
      preview={preview}
      footnote={footnote}
      actions={[
        item.status !== 'rejected' && {
          label: t(`editorContent.moderation.${isApproved ? 'withdraw' : 'reject'}`),
          variant: 'danger',
          onPress: onReject,
        },
        (!isApproved || item.reportCount > 0) && {
          label: t(`editorContent.moderation.${isApproved ? 'keep' : 'approve'}`),
          disabled: !item.fileUrl,
          onPress: onApprove,
        },
      ]}
    >
      <Text variant="subheading" color={item.caption ? 'text' : 'textSecondary'}>
        {item.caption || t('editorContent.moderation.noCaption')}
      </Text>
    </ModerationCard>
  );
}

export function MediaCardSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonBlock height={220} radius={0} />
      <View style={styles.skeletonText}>
        <SkeletonLines />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO },
  skeletonText: { padding: 14 },
});
