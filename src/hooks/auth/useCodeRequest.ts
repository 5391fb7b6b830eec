import { useRequestCodeMutation } from '@/services/generated';

import { useWrite, type WriteOptions } from '../useWrite';

interface CodeRequest {
  /** Resolves to the time from which another code may be requested, or to nothing on failure. */
  requestCode: (email: string, options: WriteOptions) => Promise<number | undefined>;
  isRequesting: boolean;
}

export function useCodeRequest(): CodeRequest {
  const runWrite = useWrite();
  const [sendRequest, { isLoading }] = useRequestCodeMutation();

  return {
    async requestCode(email, options) {
      const result = await runWrite(
        () => sendRequest({ codeRequest: { email } }).unwrap(),
        options,
      );
      return result.ok ? Date.now() + result.data.resendAfterSeconds * 1000 : undefined;
    },
    isRequesting: isLoading,
  };
}
