import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOwnMedia } from '@/hooks/useOwnMedia';
import type { OwnMedia } from '@/services/generated';
import { isQueuedUpload, type QueuedUpload } from '@/store/uploadQueue';

import { DeleteMediaSheet } from '../DeleteMediaSheet';
import { ROW_THUMBNAIL_SIZE } from '../MediaRow';
import { OwnMediaRow } from '../OwnMediaRow';
import { QueuedUploadRow } from '../QueuedUploadRow';
import { UPLOAD_BUTTON_SPACE, UploadButton, useOpenUpload } from '../UploadButton';

export function OwnMediaList(): ReactNode {
  const { t } = useTranslation();
  const list = useOwnMedia();
  const openUpload = useOpenUpload();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  // The sheet closes if its upload is sent meanwhile, because the sent item has another id.
  const itemToDelete = list.data?.find(({ id }) => id === idToDelete);

  function renderRow(item: QueuedUpload | OwnMedia): ReactNode {
    const onDelete = (): void => setIdToDelete(item.id);
    return isQueuedUpload(item) ? (
      <QueuedUploadRow upload={item} onDelete={onDelete} />
    ) : (
      <OwnMediaRow item={item} onDelete={onDelete} />
    );
  }

  return (
    <>
      <QueryList
        query={list}
        header={
          list.isQueueOnly &&
          list.error && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              text={t('media.own.queueOnly')}
              action={{ label: t('common.retry'), onPress: list.refresh }}
            />
          )
        }
        getKey={(item) => item.id}
        getItemType={(item) => (isQueuedUpload(item) ? 'queued' : 'sent')}
        renderItem={(item, position) => <CardRow {...position}>{renderRow(item)}</CardRow>}
        bottomSpace={UPLOAD_BUTTON_SPACE}
        skeleton={<SkeletonRows count={4} tileSize={ROW_THUMBNAIL_SIZE} />}
        empty={{
          icon: 'images-outline',
          title: t('media.own.empty.title'),
          text: t('media.own.empty.text'),
          actions: [{ label: t('media.add'), variant: 'primary', onPress: openUpload }],
        }}
      />
      {list.data?.length !== 0 && <UploadButton />}
      {itemToDelete && <DeleteMediaSheet item={itemToDelete} onClose={() => setIdToDelete(null)} />}
    </>
  );
}
