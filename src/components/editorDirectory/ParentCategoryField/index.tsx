import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectBox } from '@/components/editor/SelectBox';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import type { CategoryValues } from '@/hooks/editorDirectory/useCategoryForm';
import { useCategoryTree } from '@/hooks/editorDirectory/useCategoryTree';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';

import { CategorySheet } from '../CategorySheet';
import { SheetRow } from '../SheetRow';

interface Props {
  control: Control<CategoryValues>;
  /** The edited category, which cannot be moved into its own subtree. */
  categoryId: string | undefined;
}

export function ParentCategoryField({ control, categoryId }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'parentId' });
  const parent = useCategoryTree().data?.find(({ id }) => id === field.value);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('editorDirectory.categories.parent');
  const noParentLabel = t('editorDirectory.categories.noParent');

  return (
    <Field label={label} error={fieldState.error?.message}>
      <SelectBox
        label={label}
        text={field.value === null ? noParentLabel : parent && getLocalName(parent, language)}
        placeholder={t('editor.form.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategorySheet
          title={label}
          selectedIds={field.value ? [field.value] : []}
          excludedId={categoryId}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        >
          <SheetRow
            role="radio"
            isChecked={field.value === null}
            leading={<IconTile icon="remove" hue="slate" size={40} />}
            label={noParentLabel}
            onPress={() => {
              setIsOpen(false);
              field.onChange(null);
            }}
          />
        </CategorySheet>
      )}
    </Field>
  );
}
