import { useCallback } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ApiError, toApiError } from '@/api';
import { useDevice } from '@/device';
import type { AppStore } from '@/store';
import { selectIsOnline } from '@/store/connectivity';
import { useAppStore } from '@/store/hooks';
import { selectIsSessionExpired, selectIsSignedIn } from '@/store/session';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

import { useErrorText } from './useErrorText';

export interface WriteOptions {
  successMessage?: string;
  /** Shows `error` in the screen and returns true; otherwise it appears in a toast. */
  showError?: (error: ApiError) => boolean;
  /** For a one-tap write with no form to return to: a 401 defers it until the user signs in again. */
  resumesAfterSignIn?: boolean;
}

export type WriteResult<Data> = { ok: true; data: Data } | { ok: false };

type RunWrite = <Data>(
  send: () => Promise<Data>,
  options?: WriteOptions,
) => Promise<WriteResult<Data>>;

/** Resolves to false if the user leaves the sign-in or enters another account. */
function waitForSessionRenewal(store: AppStore): Promise<boolean> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (selectIsSessionExpired(store.getState())) return;
      unsubscribe();
      resolve(selectIsSignedIn(store.getState()));
    });
  });
}

async function sendAcrossSignIn<Data>(send: () => Promise<Data>, store: AppStore): Promise<Data> {
  try {
    return await send();
  } catch (error) {
    const isExpired = toApiError(error).status === 401 && selectIsSessionExpired(store.getState());
    if (isExpired && (await waitForSessionRenewal(store))) return send();
    throw error;
  }
}

/** Sends a write once and reports its outcome to the user. Offline, it explains and sends nothing. */
export function useWrite(): RunWrite {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const store = useAppStore();
  const getErrorText = useErrorText();

  return useCallback<RunWrite>(
    async (send, { successMessage, showError, resumesAfterSignIn } = {}) => {
      if (!selectIsOnline(store.getState())) {
        showErrorToast(t('common.errors.offlineWrite'));
        return { ok: false };
      }
      try {
        const data = await (resumesAfterSignIn ? sendAcrossSignIn(send, store) : send());
        if (successMessage) {
          haptics.playSuccess();
          showSuccessToast(successMessage);
        }
        return { ok: true, data };
      } catch (thrown) {
        const error = toApiError(thrown);
        // A 401 opens the sign-in screen by itself.
        if (error.status !== 401 && !showError?.(error)) showErrorToast(getErrorText(error).text);
        return { ok: false };
      }
    },
    [getErrorText, haptics, store, t],
  );
}

/** A `showError` that puts the server's field errors under the fields of `form`. */
export function createFieldErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: ApiError) => boolean {
  return ({ fields = {} }) => {
    // An error in a list's item is named by its path, such as `phones.0`.
    const formErrors = Object.entries(fields).filter(
      ([path]) => path.replace(/\..*/, '') in form.getValues(),
    );
    formErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    return formErrors.length > 0;
  };
}
