import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useAccountState } from '@/hooks/useAccountState';
import { useSignIn } from '@/hooks/useSignIn';
import { useWrite } from '@/hooks/useWrite';
import { useBlockUserMutation } from '@/services/generated';

export interface ReportableContent {
  kind: 'review' | 'media';
  authorId: string;
  authorName: string;
  /** Sends the report and rejects on failure, as a mutation's `unwrap()` does. */
  sendReport: () => Promise<unknown>;
}

interface Props {
  /** The sheet is open while this is set. */
  content: ReportableContent | null;
  onClose: () => void;
}

interface PendingAction {
  type: 'report' | 'block';
  content: ReportableContent;
}

/**
 * Reports another user's content or blocks its author, after sign-in and a confirmation.
 * Keep it mounted while `content` is null: the confirmation opens after the menu closes.
 */
export function ContentActionsSheet({ content, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { requireSignIn } = useSignIn();
  const [pendingAction, setPendingAction] = useAccountState<PendingAction>();

  return (
    <>
      {content && (
        <OptionSheet
          isOpen
          onClose={onClose}
          options={[
            {
              value: 'report',
              label: t(`reviews.moderation.report.${content.kind}`),
              icon: 'flag-outline',
            },
            {
              value: 'block',
              label: t('reviews.moderation.block.action'),
              icon: 'ban-outline',
              isDestructive: true,
            },
          ]}
          onSelect={(type) => requireSignIn(() => setPendingAction({ type, content }))}
        />
      )}
      {pendingAction && (
        <ActionConfirmation {...pendingAction} onClose={() => setPendingAction(null)} />
      )}
    </>
  );
}

function ActionConfirmation({
  type,
  content,
  onClose,
}: PendingAction & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [blockUser] = useBlockUserMutation();
  const send =
    type === 'report' ? content.sendReport : () => blockUser({ userId: content.authorId }).unwrap();
  const name = content.authorName || t('common.unnamedUser');

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`reviews.moderation.${type}.title`)}
      text={t(`reviews.moderation.${type}.text`, { name })}
      confirmLabel={t(`reviews.moderation.${type}.confirm`)}
      onConfirm={() => runWrite(send, { successMessage: t(`reviews.moderation.${type}.done`) })}
    />
  );
}
