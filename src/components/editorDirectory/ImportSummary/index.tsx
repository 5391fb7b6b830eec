import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getImportStage, isImportActive } from '@/hooks/editorDirectory/useImports';
import type { OrganizationImportDetail } from '@/services/generated';
import { type ColorName, spacing } from '@/theme';
import { formatDecimal } from '@/utils/decimal';

import { ImportHeading } from '../ImportHeading';
import { ImportProgress } from '../ImportProgress';

const COUNTS = [
  { name: 'createdCount', color: 'success' },
  { name: 'updatedCount', color: 'primary' },
  { name: 'unchangedCount', color: 'text' },
  { name: 'rejectedCount', color: 'error' },
] as const satisfies { name: keyof OrganizationImportDetail; color: ColorName }[];

function formatCount(count: number): string {
  return formatDecimal(String(count), 0);
}

/** The progress of an import while it runs, and its totals afterwards. */
export function ImportSummary({ report }: { report: OrganizationImportDetail }): ReactNode {
  const { t } = useTranslation();
  const { processedRowCount, totalRowCount } = report;
  const isActive = isImportActive(report);
  const hasChanges = report.createdCount + report.updatedCount > 0;
  const progressLabel = t('editorDirectory.imports.progress', {
    processed: formatCount(processedRowCount),
    total: formatCount(totalRowCount),
  });

  return (
    <>
      <Card padded style={styles.card}>
        <ImportHeading summary={report} />
        {isActive ? (
          <ImportProgress
            label={
              report.status === 'pending' ? t('editorDirectory.imports.queued') : progressLabel
            }
            fraction={processedRowCount / Math.max(totalRowCount, 1)}
          />
        ) : (
          <View style={styles.counts}>
            {COUNTS.map(({ name, color }) => (
              <View key={name} accessible style={styles.count}>
                <Text variant="title" color={report[name] ? color : 'textSecondary'} tabular>
                  {formatCount(report[name])}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t(`editorDirectory.imports.counts.${name}`)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </Card>
      {isActive && <Notice icon="time-outline" text={t('editorDirectory.imports.canLeave')} />}
      {getImportStage(report) === 'checked' && (
        <Notice
          icon="information-circle-outline"
          text={t(`editorDirectory.imports.${hasChanges ? 'checkedNotice' : 'nothingToApply'}`)}
        />
      )}
      {report.failureMessage && (
        <Notice tone="error" icon="alert-circle-outline" text={report.failureMessage} />
      )}
      {report.isReportTruncated && !isActive && (
        <Notice tone="warning" icon="list-outline" text={t('editorDirectory.imports.truncated')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  count: { width: '50%' },
});
