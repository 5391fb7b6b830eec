import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { useWrite } from '@/hooks/useWrite';
import { useDeleteAccountMutation } from '@/services/generated';
import { selectIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/revocationQueue';
import { endSession } from '@/store/sessionThunks';
import { selectQueuedUploadCount } from '@/store/uploadQueue';

/** Sign-out and account deletion, each with its confirmation. */
export function AccountMenu({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const [deleteAccount] = useDeleteAccountMutation();
  const isOnline = useAppSelector(selectIsOnline);
  const queuedCount = useAppSelector(selectQueuedUploadCount);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);

  const signOutParagraphs = [
    t('profile.signOut.text'),
    queuedCount > 0 && t('profile.signOut.queuedUploads', { count: queuedCount }),
    !isOnline && t('profile.signOut.offline'),
  ];

  async function confirmDeletion(): Promise<void> {
    const result = await runWrite(() => deleteAccount().unwrap(), {
      successMessage: t('profile.deletion.done'),
    });
    if (result.ok) dispatch(endSession());
  }

  return (
    <>
      <CardGroup>
        <MenuRow
          icon="log-out-outline"
          label={t('profile.signOut.action')}
          trailingIcon={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <MenuRow
          icon="trash-outline"
          label={t('profile.deletion.action')}
          trailingIcon={null}
          isDestructive
          onPress={() => setOpenSheet('deletion')}
        />
      </CardGroup>
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        onClose={() => setOpenSheet(null)}
        title={t('profile.signOut.title')}
        text={signOutParagraphs.filter(Boolean).join('\n\n')}
        confirmLabel={t('profile.signOut.confirm')}
        isDestructive={queuedCount > 0}
        onConfirm={() => dispatch(signOut())}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        onClose={() => setOpenSheet(null)}
        title={t('profile.deletion.title')}
        text={t('profile.deletion.text', { email })}
        confirmLabel={t('profile.deletion.confirm')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
