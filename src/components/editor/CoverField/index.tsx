import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import type { CoverUpload } from '@/hooks/editor/useCoverUpload';
import { radii, spacing } from '@/theme';

interface Props {
  url: string | null;
  upload: CoverUpload;
}

export function CoverField({ url, upload }: Props): ReactNode {
  const { t } = useTranslation();
  const { isUploading, pickCover, removeCover } = upload;
  const label = t('editorContent.cover.label');
  return (
    <Field label={label}>
      {url && !isUploading ? (
        <View>
          <Picture url={url} alt={label} style={styles.cover} />
          <Row style={styles.controls}>
            <IconButton
              variant="media"
              icon="image-outline"
              label={t('editorContent.cover.replace')}
              onPress={pickCover}
            />
            <IconButton
              variant="media"
              icon="trash-outline"
              label={t('editorContent.cover.remove')}
              onPress={removeCover}
            />
          </Row>
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="image-outline"
          label={t(`editorContent.cover.${isUploading ? 'uploading' : 'add'}`)}
          isBusy={isUploading}
          onPress={pickCover}
          style={url ? styles.cover : undefined}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.9, borderRadius: radii.field },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
