import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFormPage } from '@/components/editor/EditorFormPage';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useCategoryForm } from '@/hooks/editorDirectory/useCategoryForm';
import type { EditorCategory } from '@/services/generated';

import { CategoryIconField } from '../CategoryIconField';
import { ParentCategoryField } from '../ParentCategoryField';

export function CategoryForm({ category }: { category?: EditorCategory }): ReactNode {
  const { t } = useTranslation();
  const editor = useCategoryForm(category);
  const { control, setFocus } = editor.form;
  return (
    <EditorFormPage
      editor={editor}
      footer={
        <Button label={t('common.save')} isBusy={editor.isSubmitting} onPress={editor.submit} />
      }
      deletion={{
        label: t('editorDirectory.categories.delete'),
        title: t('editorDirectory.categories.deleteTitle'),
        text: t('editorDirectory.categories.deleteText'),
      }}
    >
      {category?.needsTranslation && (
        <Notice
          tone="warning"
          icon="language-outline"
          text={t('editorDirectory.categories.translationNotice')}
        />
      )}
      <FormTextField
        control={control}
        name="nameRu"
        label={t('editorDirectory.categories.nameRu')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('nameKk')}
      />
      <FormTextField
        control={control}
        name="nameKk"
        label={t('editorDirectory.categories.nameKk')}
      />
      <ParentCategoryField control={control} categoryId={category?.id} />
      <CategoryIconField control={control} />
    </EditorFormPage>
  );
}
