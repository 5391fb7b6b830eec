import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useCategoryTree } from '@/hooks/editorDirectory/useCategoryTree';
import {
  ORGANIZATION_LIMITS,
  type OrganizationValues,
} from '@/hooks/editorDirectory/useOrganizationForm';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';

import { CategorySheet } from '../CategorySheet';
import { ChipCloud, RemovableChip } from '../ChipCloud';

export function CategoriesField({ control }: { control: Control<OrganizationValues> }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'categoryIds' });
  const nodes = useCategoryTree().data;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('editorDirectory.organizations.categories');
  const selectedIds = field.value;

  function getName(categoryId: string): string {
    const node = nodes?.find(({ id }) => id === categoryId);
    if (node) return getLocalName(node, language);
    return t(`editorDirectory.categories.${nodes ? 'deleted' : 'edit'}`);
  }

  function toggleCategory(id: string): void {
    field.onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  }

  return (
    <Field
      label={label}
      hint={selectedIds.length > 1 ? t('editorDirectory.organizations.categoriesHint') : undefined}
      error={fieldState.error?.message}
    >
      <ChipCloud>
        {selectedIds.map((id) => (
          <RemovableChip key={id} label={getName(id)} onRemove={() => toggleCategory(id)} />
        ))}
        {selectedIds.length < ORGANIZATION_LIMITS.categoryCount && (
          <Chip
            icon="add"
            label={t('editorDirectory.organizations.chooseCategory')}
            onPress={() => {
              Keyboard.dismiss();
              setIsOpen(true);
            }}
          />
        )}
      </ChipCloud>
      {isOpen && (
        <CategorySheet
          title={label}
          selectedIds={selectedIds}
          onSelect={toggleCategory}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
