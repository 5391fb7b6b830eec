import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type MediaDecision,
  type ReviewDecision,
  useLiftSuspensionMutation,
  useModerateMediaMutation,
  useModerateReviewMutation,
  useSuspendUserMutation,
} from '@/services/generated';

import { useWrite } from '../useWrite';

/** Each write resolves to whether it succeeded. */
export interface Moderation {
  /** The items whose write is in flight. */
  pendingIds: string[];
  decideMedia: (id: string, decision: MediaDecision) => Promise<boolean>;
  decideReview: (id: string, decision: ReviewDecision) => Promise<boolean>;
  setSuspension: (userId: string, isSuspended: boolean) => Promise<boolean>;
}

export function useModeration(): Moderation {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [moderateMedia] = useModerateMediaMutation();
  const [moderateReview] = useModerateReviewMutation();
  const [suspendUser] = useSuspendUserMutation();
  const [liftSuspension] = useLiftSuspensionMutation();
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  async function sendDecision(
    id: string,
    outcome: MediaDecision['status'] | ReviewDecision['status'] | 'suspended' | 'lifted',
    send: () => Promise<unknown>,
  ): Promise<boolean> {
    setPendingIds((ids) => [...ids, id]);
    const successMessage = t(`editorContent.moderation.done.${outcome}`);
    const result = await runWrite(send, { successMessage });
    setPendingIds((ids) => ids.filter((pendingId) => pendingId !== id));
    return result.ok;
  }

  return {
    pendingIds,
    decideMedia: (id, mediaDecision) =>
      sendDecision(id, mediaDecision.status, () => moderateMedia({ id, mediaDecision }).unwrap()),
    decideReview: (id, reviewDecision) =>
      sendDecision(id, reviewDecision.status, () =>
        moderateReview({ id, reviewDecision }).unwrap(),
      ),
    setSuspension: (id, isSuspended) =>
      isSuspended
        ? sendDecision(id, 'suspended', () => suspendUser({ id }).unwrap())
        : sendDecision(id, 'lifted', () => liftSuspension({ id }).unwrap()),
  };
}
