import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { draftRemoved } from '@/store/drafts';
import { useAppDispatch } from '@/store/hooks';
import { goBack } from '@/utils/navigation';
import { hideToast, showErrorToast } from '@/utils/toast';

import { createFieldErrorHandler, useWrite } from '../useWrite';

import { type DraftFormOptions, type DraftState, useDraftForm } from './useDraftForm';

interface Options<Values extends FieldValues, Intent> extends DraftFormOptions<Values> {
  /**
   * Sends the create or update. `version` is the one that the editor's changes are based on, and
   * `intent` is what the pressed button passed to `submit`, such as the new status.
   */
  save: (values: Values, version: number | undefined, intent: Intent) => Promise<unknown>;
  /** Sends the delete; absent for a new record. */
  remove?: () => Promise<unknown>;
}

/** The part of `EditorForm` that `EditorFormPage` needs. */
export interface EditorFormControls {
  draft: DraftState;
  isSubmitting: boolean;
  remove?: () => Promise<void>;
}

export interface EditorForm<Values extends FieldValues, Intent = void> extends EditorFormControls {
  form: UseFormReturn<Values>;
  submit: (intent: Intent, successMessage?: string) => Promise<void>;
}

/**
 * The form of one editor record. A rejected update refetches the record through its cache tags,
 * so a 409 becomes `draft.hasConflict` and the typed text stays in the form.
 */
export function useEditorForm<Values extends FieldValues, Intent = void>({
  save,
  remove,
  ...draftOptions
}: Options<Values, Intent>): EditorForm<Values, Intent> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const { form, draft, baseVersion } = useDraftForm(draftOptions);
  const showFieldErrors = createFieldErrorHandler(form);

  // The conflict's own notice replaces the toast, which would cover it.
  useEffect(() => {
    if (draft.hasConflict) hideToast();
  }, [draft.hasConflict]);

  function finishEditing(): void {
    dispatch(draftRemoved(draftOptions.draftKey));
    // The editor may have left during the request.
    if (navigation.isFocused()) goBack();
  }

  // The invalid field may be scrolled out of view.
  function reportInvalidFields(): void {
    showErrorToast(t('editor.form.invalid'));
  }

  function submit(intent: Intent, successMessage: string = t('common.saved')): Promise<void> {
    return form.handleSubmit(async (values) => {
      // Text typed during the request would be discarded with the draft.
      Keyboard.dismiss();
      const result = await runWrite(() => save(values, baseVersion, intent), {
        successMessage,
        showError(error) {
          if (error.code === 'version_conflict') {
            showErrorToast(t('editor.conflict.notSaved'));
            return true;
          }
          const isShown = showFieldErrors(error);
          if (isShown) reportInvalidFields();
          return isShown;
        },
      });
      if (result.ok) finishEditing();
    }, reportInvalidFields)();
  }

  async function removeRecord(send: () => Promise<unknown>): Promise<void> {
    const result = await runWrite(send, { successMessage: t('editor.form.deleted') });
    if (result.ok) finishEditing();
  }

  return {
    form,
    draft,
    submit,
    isSubmitting: form.formState.isSubmitting,
    remove: remove && (() => removeRecord(remove)),
  };
}
