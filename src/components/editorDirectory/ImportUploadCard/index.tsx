import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MAX_IMPORT_MEGABYTES, useImportUpload } from '@/hooks/editorDirectory/useImportUpload';
import { spacing } from '@/theme';

import { ImportProgress } from '../ImportProgress';

export function ImportUploadCard(): ReactNode {
  const { t } = useTranslation();
  const { pickAndUpload, progress, errorText } = useImportUpload();
  return (
    <Card padded style={styles.card}>
      <Row gap={spacing.md}>
        <IconTile icon="cloud-upload-outline" />
        <Text variant="subheading" role="heading" style={styles.title}>
          {t('editorDirectory.imports.intro.title')}
        </Text>
      </Row>
      <Text color="textSecondary">
        {t('editorDirectory.imports.intro.text', { max: MAX_IMPORT_MEGABYTES })}
      </Text>
      {errorText && <Notice tone="error" icon="alert-circle-outline" text={errorText} />}
      {progress === undefined ? (
        <Button label={t('editorDirectory.imports.pick')} onPress={pickAndUpload} />
      ) : (
        <ImportProgress label={t('editorDirectory.imports.uploading')} fraction={progress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, title: { flex: 1 } });
