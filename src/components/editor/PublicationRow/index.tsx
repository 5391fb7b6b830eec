import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectHasDraft } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';
import { radii, spacing } from '@/theme';

const STATUS_TONES = {
  draft: 'warning',
  scheduled: 'primary',
  published: 'success',
  archived: 'neutral',
  finished: 'neutral',
  cancelled: 'error',
} satisfies Record<string, BadgeTone>;

interface Props {
  title: string;
  details: string;
  status: keyof typeof STATUS_TONES;
  thumbUrl: string | null;
  draftKey: string;
  onPress: () => void;
}

/** A news item or an event in an editor list. */
export function PublicationRow({
  title,
  details,
  status,
  thumbUrl,
  draftKey,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useAppSelector((state) => selectHasDraft(state, draftKey));
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Picture url={thumbUrl} style={styles.thumbnail} />
      <View style={styles.content}>
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
        <Row wrap gap={spacing.xs}>
          <Badge label={t(`editorContent.status.${status}`)} tone={STATUS_TONES[status]} />
          {hasDraft && <Badge icon="create-outline" label={t('editorContent.unsavedChanges')} />}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radii.field },
  content: { flex: 1, gap: spacing.xs },
});
