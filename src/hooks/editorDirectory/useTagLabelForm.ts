import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type EditorTag, useCreateTagMutation, useRenameTagMutation } from '@/services/generated';
import { createRequiredText } from '@/utils/validation';

import { createFieldErrorHandler, useWrite } from '../useWrite';

export const MAX_TAG_LENGTH = 50;

interface TagLabelForm {
  control: Control<{ label: string }>;
  submit: () => void;
  isSubmitting: boolean;
}

/** Renames `tag`, or creates a tag when it is undefined. */
export function useTagLabelForm(tag: EditorTag | undefined, onSaved: () => void): TagLabelForm {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [createTag] = useCreateTagMutation();
  const [renameTag] = useRenameTagMutation();
  const form = useForm({
    defaultValues: { label: tag?.label ?? '' },
    resolver: zodResolver(z.object({ label: createRequiredText(t, MAX_TAG_LENGTH) })),
  });

  function saveLabel(label: string): Promise<EditorTag> {
    return tag
      ? renameTag({ id: tag.id, tagUpdate: { label, version: tag.version } }).unwrap()
      : createTag({ tagCreate: { label } }).unwrap();
  }

  const submit = form.handleSubmit(async ({ label }) => {
    const result = await runWrite(() => saveLabel(label), {
      successMessage: t('common.saved'),
      showError: createFieldErrorHandler(form),
    });
    if (result.ok) onSaved();
  });

  return {
    control: form.control,
    submit: () => void submit(),
    isSubmitting: form.formState.isSubmitting,
  };
}
