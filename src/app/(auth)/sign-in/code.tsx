import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { useCloseSignIn } from '@/hooks/useCloseSignIn';
import { useWrite } from '@/hooks/useWrite';
import { useCreateSessionMutation } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';
import { goBack } from '@/utils/navigation';

export default function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, resendAt } = useLocalSearchParams<{ email: string; resendAt: string }>();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const closeSignIn = useCloseSignIn();
  const [createSession, { isLoading }] = useCreateSessionMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  async function submitCode(completeCode: string): Promise<void> {
    const result = await runWrite(
      () => createSession({ signInRequest: { email, code: completeCode } }).unwrap(),
      {
        showError({ status, message }) {
          if (status !== 422) return false;
          setCode('');
          setError(message);
          return true;
        },
      },
    );
    if (!result.ok) return;
    dispatch(startSession(result.data));
    if (result.data.user.displayName) closeSignIn();
    else router.replace('/sign-in/name');
  }

  function handleCodeChange(newCode: string): void {
    if (isLoading) return;
    setCode(newCode);
    setError(undefined);
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  return (
    <FormPage
      footer={
        <Button
          label={t('common.signIn')}
          disabled={code.length < CODE_LENGTH}
          isBusy={isLoading}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AuthIntro
        icon="mail-unread-outline"
        title={t('auth.code.title')}
        text={t('auth.code.text', { email })}
      />
      <CodeInput value={code} onChange={handleCodeChange} error={error} />
      <ResendCodeButton email={email} firstResendAt={Number(resendAt)} />
      <Button label={t('auth.code.changeEmail')} variant="text" compact onPress={goBack} />
    </FormPage>
  );
}
