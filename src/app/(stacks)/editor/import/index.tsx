import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadRow } from '@/components/editorDirectory/DownloadRow';
import { ImportHeading } from '@/components/editorDirectory/ImportHeading';
import { ImportUploadCard } from '@/components/editorDirectory/ImportUploadCard';
import { RecordRow } from '@/components/editorDirectory/RecordRow';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { CardGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useImportHistory } from '@/hooks/editorDirectory/useImports';

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useImportHistory();
  return (
    <ScrollPage onRefresh={query.refresh}>
      <Stack.Screen options={{ title: t('editorDirectory.imports.title') }} />
      <ImportUploadCard />
      <CardGroup>
        <DownloadRow kind="template" />
        <DownloadRow kind="export" />
      </CardGroup>
      <SectionTitle>{t('editorDirectory.imports.history')}</SectionTitle>
      <QueryView query={query} skeleton={<SkeletonRows count={2} tileSize={0} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="textSecondary">{t('editorDirectory.imports.noHistory')}</Text>
          ) : (
            <CardGroup>
              {items.map((summary) => (
                <RecordRow
                  key={summary.id}
                  onPress={() => router.push(`/editor/import/${summary.id}`)}
                >
                  <ImportHeading summary={summary} />
                </RecordRow>
              ))}
            </CardGroup>
          )
        }
      </QueryView>
    </ScrollPage>
  );
}
