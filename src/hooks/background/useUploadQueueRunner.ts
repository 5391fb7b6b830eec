import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectIsSignedIn, selectUser } from '@/store/session';
import { selectNextUpload, selectUploadFailure, uploadStopped } from '@/store/uploadQueue';
import {
  deleteOrphanedFiles,
  removeUploadsOfOtherUsers,
  sendUpload,
} from '@/store/uploadQueueThunks';
import { showSuccessToast } from '@/utils/toast';

/**
 * A sign-out discards the account's uploads. After a 401 they stay, hidden, until the same account
 * signs in again or another one does.
 */
function useUploadQueueCleanup(): void {
  const store = useAppStore();
  const userId = useAppSelector((state) =>
    selectIsSignedIn(state) ? selectUser(state)?.id : undefined,
  );

  useEffect(() => void store.dispatch(deleteOrphanedFiles()), [store]);

  useEffect(() => {
    if (!userId) return;
    store.dispatch(removeUploadsOfOtherUsers(userId));
    return () => {
      if (!selectUser(store.getState())) store.dispatch(removeUploadsOfOtherUsers(null));
    };
  }, [store, userId]);
}

/** Sends the queued uploads one at a time. Removing an upload or signing out aborts its request. */
export function useUploadQueueRunner(): void {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const dispatch = useAppDispatch();
  const upload = useAppSelector(selectNextUpload);
  const attemptCount = useAppSelector(
    (state) => upload && selectUploadFailure(state, upload.id)?.attemptCount,
  );
  useUploadQueueCleanup();

  // A ref, so that a change of language does not restart the request.
  const successMessage = useRef('');
  useEffect(() => {
    successMessage.current = t('media.sentForReview');
  }, [t]);

  // `attemptCount` starts the next attempt when the same upload stays first after a failure.
  useEffect(() => {
    if (!upload) return;
    const controller = new AbortController();
    void dispatch(sendUpload(upload, controller.signal)).then((isSent) => {
      if (!isSent) return;
      haptics.playSuccess();
      showSuccessToast(successMessage.current);
    });
    return () => {
      controller.abort();
      dispatch(uploadStopped());
    };
  }, [dispatch, haptics, upload, attemptCount]);
}
