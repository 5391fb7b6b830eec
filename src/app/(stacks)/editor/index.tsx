import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorTasks, EditorTasksSkeleton } from '@/components/editor/EditorTasks';
import { PinnedFooter } from '@/components/layout/FormPage';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';
import { getDraftKey, selectHasDraft } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';

const SECTION_ICONS = {
  news: 'newspaper-outline',
  events: 'calendar-outline',
  organizations: 'business-outline',
  categories: 'grid-outline',
  tags: 'pricetags-outline',
  import: 'cloud-upload-outline',
  suspensions: 'ban-outline',
} satisfies Record<string, IconName>;

type Section = keyof typeof SECTION_ICONS;

export default function EditorHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const summary = useCachedQuery(api.endpoints.getEditorSummary, undefined, { persist: false });
  const hasUnsentArticle = useAppSelector((state) => selectHasDraft(state, getDraftKey('news')));
  const untranslatedCount = summary.data?.untranslatedCategoryCount ?? 0;

  function renderSection(section: Section, badge?: ReactNode): ReactNode {
    return (
      <MenuRow
        icon={SECTION_ICONS[section]}
        label={t(`editorContent.home.sections.${section}`)}
        value={badge}
        onPress={() => router.push(`/editor/${section}`)}
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.home.title') }} />
      <ScrollPage onRefresh={summary.refresh}>
        <QueryView query={summary} skeleton={<EditorTasksSkeleton />}>
          {(data) => <EditorTasks summary={data} />}
        </QueryView>
        <CardGroup>
          {renderSection('news')}
          {renderSection('events')}
        </CardGroup>
        <CardGroup>
          {renderSection('organizations')}
          {renderSection(
            'categories',
            untranslatedCount > 0 && (
              <Badge
                tone="warning"
                label={t('editorContent.home.untranslated', { total: untranslatedCount })}
              />
            ),
          )}
          {renderSection('tags')}
          {renderSection('import')}
        </CardGroup>
        <CardGroup>{renderSection('suspensions')}</CardGroup>
      </ScrollPage>
      <PinnedFooter>
        <Button
          icon="create-outline"
          label={t(`editorContent.news.${hasUnsentArticle ? 'continue' : 'create'}`)}
          onPress={() => router.push('/editor/news/new')}
        />
      </PinnedFooter>
    </>
  );
}
