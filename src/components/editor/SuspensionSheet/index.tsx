import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useModeration } from '@/hooks/editor/useModeration';
import type { ModeratedUser } from '@/services/generated';

export type Author = Omit<ModeratedUser, 'createdAt'>;

interface Props {
  /** The sheet is open while this is set. */
  author: Author | undefined;
  onClose: () => void;
}

/** Confirms suspending `author`, or lifting the suspension if there is one. */
export function SuspensionSheet({ author, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { setSuspension } = useModeration();
  if (!author) return null;
  const action = author.isSuspended ? 'lift' : 'suspend';
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`editorContent.suspensions.${action}.title`)}
      text={t(`editorContent.suspensions.${action}.text`, {
        name: author.displayName || t('common.unnamedUser'),
      })}
      confirmLabel={t(`editorContent.suspensions.${action}.confirm`)}
      isDestructive={!author.isSuspended}
      onConfirm={() => setSuspension(author.id, !author.isSuspended)}
    />
  );
}
