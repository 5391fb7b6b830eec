import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useWrite } from '@/hooks/useWrite';
import { useDeleteMediaMutation } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { isQueuedUpload, type QueuedUpload } from '@/store/uploadQueue';
import { removeUpload } from '@/store/uploadQueueThunks';

interface Props {
  /** An upload in the queue or an item on the server. */
  item: QueuedUpload | { id: string };
  onClose: () => void;
}

export function DeleteMediaSheet({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const [deleteMedia] = useDeleteMediaMutation();
  const location = isQueuedUpload(item) ? 'queued' : 'sent';

  function deleteItem(): Promise<unknown> {
    if (isQueuedUpload(item)) return dispatch(removeUpload(item));
    return runWrite(() => deleteMedia({ id: item.id }).unwrap(), {
      successMessage: t('media.delete.done'),
    });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`media.delete.${location}.title`)}
      text={t(`media.delete.${location}.text`)}
      confirmLabel={t('common.delete')}
      onConfirm={deleteItem}
    />
  );
}
