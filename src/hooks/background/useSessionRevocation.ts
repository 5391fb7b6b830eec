import { useEffect } from 'react';

import { selectIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { revokeToken, selectQueuedTokens } from '@/store/revocationQueue';

/** Revokes signed-out sessions, and retries on reconnection and at the next start. */
export function useSessionRevocation(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [token] = useAppSelector(selectQueuedTokens);

  useEffect(() => {
    if (isOnline && token) void dispatch(revokeToken(token));
  }, [dispatch, isOnline, token]);
}
