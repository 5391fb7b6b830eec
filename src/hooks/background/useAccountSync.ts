import { useEffect } from 'react';

import { useGetAccountQuery, useUpdateAccountMutation } from '@/services/generated';
import { selectIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionExpired, selectIsSignedIn } from '@/store/session';

import { useLanguage } from '../useLanguage';
import { useSignIn } from '../useSignIn';

/** Keeps the role current, saves the language to the account, and opens sign-in after a 401. */
export function useAccountSync(): void {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isOnline = useAppSelector(selectIsOnline);
  const language = useLanguage();
  const { requireSignIn } = useSignIn();
  const { currentData: account } = useGetAccountQuery(undefined, {
    skip: !isSignedIn,
  });
  const [updateAccount] = useUpdateAccountMutation();
  const isLanguageOutdated = account !== undefined && account.language !== language;

  // A failed save reloads the account, so only a reconnection or a restart may repeat it.
  useEffect(() => {
    if (isLanguageOutdated && isOnline) void updateAccount({ accountUpdate: { language } });
  }, [isLanguageOutdated, isOnline, language, updateAccount]);

  useEffect(() => {
    if (isSessionExpired) requireSignIn();
  }, [isSessionExpired, requireSignIn]);
}
