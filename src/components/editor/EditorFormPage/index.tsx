import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { EditorFormControls } from '@/hooks/editor/useEditorForm';
import { spacing } from '@/theme';

interface Props extends PropsWithChildren {
  editor: EditorFormControls;
  /** The submit buttons. A conflict replaces them until the editor resolves it. */
  footer: ReactNode;
  /** The texts of the delete button, which shows if `editor.remove` exists. */
  deletion?: { label: string; title: string; text: string };
}

/** The frame of an editor form: the draft note, the conflict choice and the delete button. */
export function EditorFormPage({ editor, footer, deletion, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<'discard' | 'delete'>();
  const { draft, remove } = editor;
  const discardAction = {
    label: t('editor.draft.discard'),
    onPress: () => setConfirmation('discard'),
  };

  const conflictFooter = (
    <>
      <Notice tone="warning" icon="git-compare-outline" text={t('editor.conflict.text')} />
      <Button compact label={t('editor.conflict.keepMine')} onPress={draft.rebase} />
      <Button compact variant="dangerText" {...discardAction} />
    </>
  );

  return (
    <FormPage footer={draft.hasConflict ? conflictFooter : footer}>
      {draft.isRestored && !draft.hasConflict && (
        <Notice icon="time-outline" text={t('editor.draft.restored')} action={discardAction} />
      )}
      <View collapsable={false} style={[styles.fields, editor.isSubmitting && styles.locked]}>
        {children}
      </View>
      <ConfirmSheet
        isOpen={confirmation === 'discard'}
        onClose={() => setConfirmation(undefined)}
        title={t('editor.draft.discardTitle')}
        text={t('editor.draft.discardText')}
        confirmLabel={t('editor.draft.discardConfirm')}
        onConfirm={draft.discard}
      />
      {remove && deletion && (
        <>
          <Button
            compact
            variant="dangerText"
            icon="trash-outline"
            label={deletion.label}
            onPress={() => setConfirmation('delete')}
          />
          <ConfirmSheet
            isOpen={confirmation === 'delete'}
            onClose={() => setConfirmation(undefined)}
            title={deletion.title}
            text={deletion.text}
            confirmLabel={t('common.delete')}
            onConfirm={remove}
          />
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  // A change made during the save would be discarded with the draft.
  locked: { pointerEvents: 'none' },
});
