import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import type { ApiError } from '@/api';
import { useCreateSessionMutation } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';

import { useWrite } from '../useWrite';

import { useCloseSignIn } from './useCloseSignIn';

export const CODE_LENGTH = 6;

interface CodeForm {
  code: string;
  error: string | undefined;
  /** Submits the code as soon as it is complete. */
  changeCode: (code: string) => void;
  submit: () => void;
  isSubmitting: boolean;
}

/** Signs `email` in with the typed code, then asks a new account for its name. */
export function useCodeForm(email: string): CodeForm {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const closeSignIn = useCloseSignIn();
  const [createSession, { isLoading }] = useCreateSessionMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function showCodeError({ status, message }: ApiError): boolean {
    if (status !== 422) return false;
    setCode('');
    setError(message);
    return true;
  }

  async function submitCode(completeCode: string): Promise<void> {
    const result = await runWrite(
      () => createSession({ signInRequest: { email, code: completeCode } }).unwrap(),
      { showError: showCodeError },
    );
    // Leaving the screen during the request cancels the sign-in.
    if (!result.ok || !navigation.isFocused()) return;
    dispatch(startSession(result.data));
    if (result.data.user.displayName) closeSignIn();
    else router.replace('/sign-in/name');
  }

  function changeCode(newCode: string): void {
    if (isLoading) return;
    setCode(newCode);
    setError(undefined);
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  return { code, error, changeCode, submit: () => void submitCode(code), isSubmitting: isLoading };
}
