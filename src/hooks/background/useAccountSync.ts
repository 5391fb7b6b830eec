import { useEffect } from 'react';

import { useLanguage } from '../useLanguage';
import { useSignIn } from '../useSignIn';

import { useGetAccountQuery, useUpdateAccountMutation } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionExpired, selectIsSignedIn } from '@/store/session';


/** Keeps the role current, saves the language to the account, and opens sign-in after a 401. */
export function useAccountSync(): void {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const language = useLanguage();
  const { requireSignIn } = useSignIn();
  const { currentData: account, fulfilledTimeStamp } = useGetAccountQuery(undefined, {
    skip: !isSignedIn,
  });
  const [updateAccount] = useUpdateAccountMutation();
  const isLanguageOutdated = account !== undefined && account.language !== language;

  // `fulfilledTimeStamp` repeats a save that failed offline, once the account loads again.
  useEffect(() => {
    if (isLanguageOutdated) void updateAccount({ accountUpdate: { language } });
  }, [isLanguageOutdated, language, fulfilledTimeStamp, updateAccount]);

  useEffect(() => {
    if (isSessionExpired) requireSignIn();
  }, [isSessionExpired, requireSignIn]);
}
