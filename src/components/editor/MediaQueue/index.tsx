import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/states/QueryList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useModeration } from '@/hooks/editor/useModeration';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorContentApi } from '@/services/editorContent';
import type { MediaModerationFilter, ModeratedMedia } from '@/services/generated';

import { MediaCard, MediaCardSkeleton } from '../MediaCard';
import { RejectionSheet } from '../RejectionSheet';
import type { Author } from '../SuspensionSheet';

/** Without a filter the server lists the pending and the reported items together. */
const FILTERS = [undefined, 'reported', 'approved', 'rejected'] as const;
const CONVERSION_POLL_MS = 5000;

export function MediaQueue({
  onAuthorPress,
}: {
  onAuthorPress: (author: Author) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { decideMedia, pendingIds } = useModeration();
  const [status, setStatus] = useState<MediaModerationFilter>();
  const [itemToReject, setItemToReject] = useState<ModeratedMedia>();
  const [isPolling, setIsPolling] = useState(false);
  const query = usePagedQuery(
    editorContentApi.endpoints.listModerationMediaPages,
    { status },
    { persist: false, pollingInterval: isPolling ? CONVERSION_POLL_MS : 0 },
  );
  const hasConvertingItem = query.data?.some((item) => item.isConverting) ?? false;
  if (hasConvertingItem !== isPolling) setIsPolling(hasConvertingItem);

  // A slow rejection can end when the editor is already typing the next item's reason.
  function closeRejection({ id }: ModeratedMedia): void {
    setItemToReject((openItem) => (openItem?.id === id ? undefined : openItem));
  }

  return (
    <>
      <QueryList
        query={query}
        listKey={status}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <MediaCard
            item={item}
            isPending={pendingIds.includes(item.id)}
            onOpen={() =>
              router.push({ pathname: '/editor/media', params: { id: item.id, status } })
            }
            onApprove={() => decideMedia(item.id, { status: 'approved' })}
            onReject={() => setItemToReject(item)}
            onAuthorPress={onAuthorPress}
          />
        )}
        skeleton={<MediaCardSkeleton />}
        empty={{
          icon: 'checkmark-done-outline',
          ...t(`editorContent.moderation.empty.${status ? 'decided' : 'media'}`, {
            returnObjects: true,
          }),
        }}
        filters={
          <ChoiceChips
            options={FILTERS.map((value) => ({
              value,
              label: t(`editorContent.moderation.filters.${value ?? 'waiting'}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
      />
      {itemToReject && (
        <RejectionSheet item={itemToReject} onClose={() => closeRejection(itemToReject)} />
      )}
    </>
  );
}
