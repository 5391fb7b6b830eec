import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useWrite } from '@/hooks/useWrite';
import { type EditorTag, useDeleteTagMutation } from '@/services/generated';

import { SheetRow } from '../SheetRow';
import { TagLabelSheet } from '../TagLabelSheet';
import { TagMergeSheet } from '../TagMergeSheet';

interface Props {
  tag: EditorTag;
  onClose: () => void;
}

/** The menu of one tag, followed by the sheet of the chosen action. */
export function TagActions({ tag, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [deleteTag] = useDeleteTagMutation();
  const [action, setAction] = useState<'rename' | 'merge' | 'delete'>();

  if (action === 'rename') return <TagLabelSheet tag={tag} onClose={onClose} />;
  if (action === 'merge') return <TagMergeSheet tag={tag} onClose={onClose} />;
  if (action === 'delete') {
    return (
      <ConfirmSheet
        isOpen
        title={t('editorDirectory.tags.deleteTitle', { label: tag.label })}
        text={t('editorDirectory.tags.deleteText')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          runWrite(() => deleteTag({ id: tag.id }).unwrap(), {
            successMessage: t('editor.form.deleted'),
          })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={tag.label} onClose={onClose}>
      <View>
        <SheetRow
          leading={<Icon name="create-outline" color="primary" />}
          label={t('editorDirectory.tags.rename')}
          onPress={() => setAction('rename')}
        />
        <SheetRow
          leading={<Icon name="git-merge-outline" color="primary" />}
          label={t('editorDirectory.tags.merge')}
          onPress={() => setAction('merge')}
        />
        <SheetRow
          leading={<Icon name="trash-outline" color="error" />}
          label={t('common.delete')}
          color="error"
          onPress={() => setAction('delete')}
        />
      </View>
    </Sheet>
  );
}
