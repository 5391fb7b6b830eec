import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportReport } from '@/components/editorDirectory/ImportReport';
import { PinnedFooter } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import {
  getImportStage,
  isImportActive,
  useImportReport,
} from '@/hooks/editorDirectory/useImports';
import { useWrite } from '@/hooks/useWrite';
import {
  type OrganizationImportDetail,
  useApplyOrganizationImportMutation,
} from '@/services/generated';

export default function ImportReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImportReport(id);
  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.imports.report') }} />
      <ImportReport query={query} />
      {query.data && !isImportActive(query.data) && (
        <PinnedFooter>
          <NextStepButton report={query.data} />
        </PinnedFooter>
      )}
    </>
  );
}

function NextStepButton({ report }: { report: OrganizationImportDetail }): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [applyImport, { isLoading }] = useApplyOrganizationImportMutation();
  const stage = getImportStage(report);
  const count = report.createdCount + report.updatedCount;

  if (stage === 'checked' && count > 0) {
    return (
      <Button
        label={t('editorDirectory.imports.apply', { count })}
        isBusy={isLoading}
        onPress={() => runWrite(() => applyImport({ id: report.id }).unwrap())}
      />
    );
  }
  return stage === 'imported' ? (
    <Button
      label={t('editorDirectory.imports.openOrganizations')}
      variant="secondary"
      onPress={() => router.dismissTo('/editor/organizations')}
    />
  ) : (
    <Button
      label={t('editorDirectory.imports.pickAnother')}
      variant="secondary"
      onPress={() => router.dismissTo('/editor/import')}
    />
  );
}
