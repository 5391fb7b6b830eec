import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type CategoryIcon,
  type EditorCategory,
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useUpdateCategoryMutation,
} from '@/services/generated';
import { getDraftKey } from '@/store/drafts';
import { createRequiredText } from '@/utils/validation';

import { type EditorForm, useEditorForm } from '../editor/useEditorForm';

const MAX_NAME_LENGTH = 100;

export type CategoryValues = Pick<EditorCategory, 'nameRu' | 'nameKk' | 'parentId' | 'icon'>;

/** Edits `category`, or creates one when it is undefined. */
export function useCategoryForm(category: EditorCategory | undefined): EditorForm<CategoryValues> {
  const { t } = useTranslation();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const { nameRu = '', nameKk = '', parentId = null, icon = null } = category ?? {};

  return useEditorForm<CategoryValues>({
    draftKey: getDraftKey('categories', category?.id),
    schema: z.object({
      nameRu: createRequiredText(t, MAX_NAME_LENGTH),
      nameKk: createRequiredText(t, MAX_NAME_LENGTH),
      parentId: z.string().nullable(),
      icon: z.custom<CategoryIcon | null>(),
    }),
    storedValues: { nameRu, nameKk, parentId, icon },
    version: category?.version,
    save: (values, version) =>
      category && version
        ? updateCategory({ id: category.id, categoryUpdate: { ...values, version } }).unwrap()
        : createCategory({ categoryCreate: values }).unwrap(),
    remove: category && (() => deleteCategory({ id: category.id }).unwrap()),
  });
}
