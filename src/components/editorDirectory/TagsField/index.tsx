import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import {
  ORGANIZATION_LIMITS,
  type OrganizationValues,
} from '@/hooks/editorDirectory/useOrganizationForm';
import { MAX_TAG_LENGTH } from '@/hooks/editorDirectory/useTagLabelForm';
import { useTagSearch } from '@/hooks/editorDirectory/useTagSearch';

import { ChipCloud, RemovableChip } from '../ChipCloud';

export function TagsField({ control }: { control: Control<OrganizationValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'tags' });
  const [isOpen, setIsOpen] = useState(false);
  const tags = field.value;
  return (
    <Field label={t('editorDirectory.tags.title')} error={fieldState.error?.message}>
      <ChipCloud>
        {tags.map((tag) => (
          <RemovableChip
            key={tag}
            label={tag}
            onRemove={() => field.onChange(tags.filter((other) => other !== tag))}
          />
        ))}
        {tags.length < ORGANIZATION_LIMITS.tagCount && (
          <Chip
            icon="add"
            label={t('editorDirectory.tags.add')}
            onPress={() => {
              Keyboard.dismiss();
              setIsOpen(true);
            }}
          />
        )}
      </ChipCloud>
      {isOpen && (
        <TagSheet tags={tags} onChange={field.onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

interface SheetProps {
  tags: string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

function includesLabel(labels: string[], label: string): boolean {
  return labels.some((other) => other.toLowerCase() === label.toLowerCase());
}

/** Suggests existing tags, and offers the typed text as a new one. */
function TagSheet({ tags, onChange, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const suggestions = useTagSearch(text).data?.items.map(({ label }) => label) ?? [];
  const typedLabel = text.trim();
  const isNewLabel = typedLabel !== '' && !includesLabel([...tags, ...suggestions], typedLabel);

  function addTag(label: string): void {
    const hasRoom = tags.length < ORGANIZATION_LIMITS.tagCount;
    if (label && hasRoom && !includesLabel(tags, label)) onChange([...tags, label]);
    setText('');
  }

  return (
    <Sheet isOpen title={t('editorDirectory.tags.title')} onClose={onClose}>
      <SearchField
        placeholder={t('editorDirectory.organizations.tagPlaceholder')}
        value={text}
        maxLength={MAX_TAG_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => addTag(typedLabel)}
      />
      <ChipCloud>
        {isNewLabel && (
          <Chip
            icon="add"
            label={t('editorDirectory.organizations.createTag', { label: typedLabel })}
            onPress={() => addTag(typedLabel)}
          />
        )}
        {[...new Set([...suggestions, ...tags])].map((label) =>
          tags.includes(label) ? (
            <RemovableChip
              key={label}
              label={label}
              onRemove={() => onChange(tags.filter((other) => other !== label))}
            />
          ) : (
            <Chip key={label} label={label} onPress={() => addTag(label)} />
          ),
        )}
      </ChipCloud>
      <Button
        label={t('common.done')}
        onPress={() => {
          addTag(typedLabel);
          onClose();
        }}
      />
    </Sheet>
  );
}
