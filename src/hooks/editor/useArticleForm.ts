import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type EditorNewsArticle,
  type NewsScope,
  type NewsStatus,
  useCreateArticleMutation,
  useDeleteArticleMutation,
  useUpdateArticleMutation,
} from '@/services/generated';
import { getDraftKey } from '@/store/drafts';
import { createPublicationFields } from '@/utils/publicationFields';
import { createOptionalText } from '@/utils/validation';

import { type EditorForm, useEditorForm } from './useEditorForm';

const MAX_SOURCE_LENGTH = 200;

export interface ArticleValues {
  title: string;
  bodyMd: string;
  coverUrl: string | null;
  scope: NewsScope;
  sourceLabel: string;
  publishedAt: string | null;
}

function createSchema(t: TFunction): z.ZodType<ArticleValues, ArticleValues> {
  const { title, markdown, coverUrl } = createPublicationFields(t);
  return z.object({
    title,
    bodyMd: markdown,
    coverUrl,
    scope: z.enum(['city', 'country']),
    sourceLabel: createOptionalText(t, MAX_SOURCE_LENGTH),
    publishedAt: z.string().nullable(),
  });
}

function toFormValues(article: EditorNewsArticle | undefined): ArticleValues {
  return {
    title: article?.title ?? '',
    bodyMd: article?.bodyMd ?? '',
    coverUrl: article?.coverUrl ?? null,
    scope: article?.scope ?? 'city',
    sourceLabel: article?.sourceLabel ?? '',
    publishedAt: article?.publishedAt ?? null,
  };
}

/** The form of `article`, or of a new one. `submit` takes the status to save it with. */
export function useArticleForm(
  article: EditorNewsArticle | undefined,
): EditorForm<ArticleValues, NewsStatus> {
  const { t } = useTranslation();
  const [createArticle] = useCreateArticleMutation();
  const [updateArticle] = useUpdateArticleMutation();
  const [deleteArticle] = useDeleteArticleMutation();

  return useEditorForm<ArticleValues, NewsStatus>({
    draftKey: getDraftKey('news', article?.id),
    schema: createSchema(t),
    storedValues: toFormValues(article),
    version: article?.version,
    save(values, version, status) {
      const fields = { ...values, sourceLabel: values.sourceLabel || null, status };
      return article && version
        ? updateArticle({ id: article.id, newsUpdate: { ...fields, version } }).unwrap()
        : createArticle({ newsCreate: fields }).unwrap();
    },
    remove: article && (() => deleteArticle({ id: article.id }).unwrap()),
  });
}
