import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getImportStage, type ImportStage } from '@/hooks/editorDirectory/useImports';
import { useCityTime } from '@/hooks/useCityTime';
import type { OrganizationImportSummary } from '@/services/generated';
import { spacing } from '@/theme';

const STAGE_TONES: Record<ImportStage, BadgeTone> = {
  checking: 'primary',
  checked: 'warning',
  importing: 'primary',
  imported: 'success',
  failed: 'error',
};

/** An import's file name, stage and time. */
export function ImportHeading({ summary }: { summary: OrganizationImportSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useCityTime();
  const stage = getImportStage(summary);
  return (
    <View style={styles.heading}>
      <Text variant="subheading" numberOfLines={2}>
        {summary.fileName}
      </Text>
      <Row wrap>
        <Badge tone={STAGE_TONES[stage]} label={t(`editorDirectory.imports.stages.${stage}`)} />
        <Text variant="caption" color="textSecondary">
          {formatDateTime(summary.createdAt)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, flexShrink: 1, gap: spacing.xs } });
