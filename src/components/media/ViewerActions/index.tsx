import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentActionsSheet } from '@/components/moderation/ContentActionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type PublicMedia, useReportMediaMutation } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { DeleteMediaSheet } from '../DeleteMediaSheet';

interface Props {
  item: Pick<PublicMedia, 'id' | 'userId' | 'authorName'>;
}

/** Deletes the user's own item; reports another's or blocks its author. */
export function ViewerActions({ item: { id, userId, authorName } }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectUser)?.id === userId;
  const [reportMedia] = useReportMediaMutation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const sendReport = (): Promise<unknown> => reportMedia({ id }).unwrap();

  return (
    <>
      <IconButton
        variant="media"
        icon={isOwn ? 'trash-outline' : 'ellipsis-horizontal'}
        label={t(isOwn ? 'common.delete' : 'media.viewer.actions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isOwn && <DeleteMediaSheet item={{ id }} onClose={closeSheet} />}
      <ContentActionsSheet
        content={
          isOpen && !isOwn ? { kind: 'media', authorId: userId, authorName, sendReport } : null
        }
        onClose={closeSheet}
      />
    </>
  );
}
