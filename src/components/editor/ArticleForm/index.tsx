import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useArticleForm } from '@/hooks/editor/useArticleForm';
import { useCoverUpload } from '@/hooks/editor/useCoverUpload';
import { useNow } from '@/hooks/useNow';
import type { EditorNewsArticle, NewsStatus } from '@/services/generated';
import { spacing } from '@/theme';

import { CoverField } from '../CoverField';
import { DateTimeField } from '../DateTimeField';
import { EditorFormPage } from '../EditorFormPage';
import { MarkdownField } from '../MarkdownField';
import { RecentSources } from '../RecentSources';
import { type StatusAction, StatusButtons } from '../StatusButtons';
import { TitleField } from '../TitleField';

const SCOPES = ['city', 'country'] as const;

type Action = StatusAction<NewsStatus>;

function getActions(status: NewsStatus, isScheduled: boolean): [Action, ...Action[]] {
  const publish: Action = { name: isScheduled ? 'schedule' : 'publish', status: 'published' };
  const unpublish: Action = { name: 'unpublish', status: 'draft' };
  switch (status) {
    case 'draft':
      return [publish, { name: 'saveDraft', status }];
    case 'published':
      return [{ name: 'save', status }, { name: 'archive', status: 'archived' }, unpublish];
    case 'archived':
      return [{ name: 'save', status }, publish, unpublish];
  }
}

export function ArticleForm({ article }: { article?: EditorNewsArticle }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const editor = useArticleForm(article);
  const { control, setValue } = editor.form;
  const [publishedAt, coverUrl] = useWatch({ control, name: ['publishedAt', 'coverUrl'] });
  const coverUpload = useCoverUpload((url) => setValue('coverUrl', url));

  const isFuture = (instant: string | null): boolean => !!instant && Date.parse(instant) > now;
  const [primary, ...others] = getActions(article?.status ?? 'draft', isFuture(publishedAt));
  const canPublishNow = !article?.publishedAt || isFuture(article.publishedAt);

  return (
    <EditorFormPage
      editor={editor}
      deletion={t('editorContent.news.deletion', { returnObjects: true })}
      footer={
        <StatusButtons
          primary={primary}
          others={others}
          onSubmit={editor.submit}
          isSubmitting={editor.isSubmitting}
          disabled={coverUpload.isUploading}
        />
      }
    >
      <Controller
        control={control}
        name="scope"
        render={({ field }) => (
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`news.scope.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TitleField control={control} name="title" label={t('editorContent.news.fields.title')} />
      <MarkdownField control={control} name="bodyMd" label={t('editorContent.news.fields.body')} />
      <CoverField url={coverUrl} upload={coverUpload} />
      <View style={styles.source}>
        <FormTextField
          control={control}
          name="sourceLabel"
          label={t('editorContent.news.fields.source')}
          placeholder={t('editorContent.optional')}
        />
        <RecentSources
          onSelect={(label) => setValue('sourceLabel', label, { shouldValidate: true })}
        />
      </View>
      <DateTimeField
        control={control}
        name="publishedAt"
        label={t('editorContent.news.fields.publishedAt')}
        hint={t(`editorContent.${canPublishNow ? 'news.scheduleHint' : 'cityTimeHint'}`)}
        isClearable={canPublishNow}
      />
    </EditorFormPage>
  );
}

const styles = StyleSheet.create({ source: { gap: spacing.sm } });
