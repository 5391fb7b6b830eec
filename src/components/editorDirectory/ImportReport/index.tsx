import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryList } from '@/components/states/QueryList';
import { QueryView } from '@/components/states/QueryView';
import { CardRow } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { ImportIssue, OrganizationImportDetail, Severity } from '@/services/generated';
import { radii, spacing } from '@/theme';

import { ImportSummary } from '../ImportSummary';

const SEVERITIES: Severity[] = ['error', 'warning'];

/** An import's summary above its errors and warnings by row number. */
export function ImportReport({
  query,
}: {
  query: QueryState<OrganizationImportDetail>;
}): ReactNode {
  const { t } = useTranslation();
  const [chosenSeverity, setChosenSeverity] = useState<Severity>();
  const report = query.data;

  if (report?.status !== 'finished') {
    return (
      <ScrollPage onRefresh={query.refresh}>
        <QueryView query={query} skeleton={<SkeletonBlock height={200} radius={radii.card} />}>
          {(loadedReport) => <ImportSummary report={loadedReport} />}
        </QueryView>
      </ScrollPage>
    );
  }

  const issues = report.issues.map((issue, index) => ({ ...issue, key: String(index) }));
  const groups = SEVERITIES.map((severity) => ({
    severity,
    issues: issues.filter((issue) => issue.severity === severity),
  })).filter((group) => group.issues.length > 0);
  const shownGroup = groups.find(({ severity }) => severity === chosenSeverity) ?? groups[0];

  return (
    <QueryList
      query={{ ...query, data: shownGroup?.issues ?? [] }}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('editorDirectory.imports.noIssues.title'),
        text: t('editorDirectory.imports.noIssues.text'),
        actions: [],
      }}
      getKey={(issue) => issue.key}
      renderItem={(issue, position) => (
        <CardRow {...position}>
          <IssueRow issue={issue} />
        </CardRow>
      )}
      header={
        <>
          <ImportSummary report={report} />
          <ChoiceChips
            options={groups.map((group) => ({
              value: group.severity,
              label: `${t(`editorDirectory.imports.filters.${group.severity}`)} · ${group.issues.length}`,
            }))}
            value={shownGroup?.severity}
            onChange={setChosenSeverity}
          />
        </>
      }
    />
  );
}

function IssueRow({ issue: { rowNumber, severity, message } }: { issue: ImportIssue }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible gap={spacing.md} style={styles.issue}>
      <Icon
        name={severity === 'error' ? 'close-circle-outline' : 'warning-outline'}
        color={severity}
      />
      <View style={styles.texts}>
        <Text weight="semibold" tabular>
          {t('editorDirectory.imports.row', { number: rowNumber })}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  issue: { alignItems: 'flex-start', paddingHorizontal: 14, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
