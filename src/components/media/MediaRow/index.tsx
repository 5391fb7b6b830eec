import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme';

import { MediaThumbnail, type MediaThumbnailProps } from '../MediaThumbnail';

export const ROW_THUMBNAIL_SIZE = 72;

interface Props extends PropsWithChildren {
  item: MediaThumbnailProps['item'] & { caption: string };
  badge: ReactNode;
  onPress?: () => void;
  onDelete: () => void;
}

/** The layout that queued and sent items share in the user's list. */
export function MediaRow({ item, badge, onPress, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const title = item.caption || t(`media.types.${item.type}`);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable onPress={onPress} disabled={!onPress} style={styles.content}>
        <MediaThumbnail item={item} style={styles.thumbnail} />
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Row>{badge}</Row>
          {children}
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('media.delete.label', { title })}
        onPress={onDelete}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  thumbnail: { width: ROW_THUMBNAIL_SIZE, alignSelf: 'flex-start', borderRadius: radii.field },
  text: { flex: 1, gap: spacing.xs },
});
