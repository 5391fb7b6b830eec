import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { CODE_LENGTH, useCodeForm } from '@/hooks/auth/useCodeForm';
import { goBack } from '@/utils/navigation';

export default function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, resendAt } = useLocalSearchParams<{ email: string; resendAt: string }>();
  const { code, error, changeCode, submit, isSubmitting } = useCodeForm(email);

  return (
    <FormPage
      footer={
        <Button
          label={t('common.signIn')}
          disabled={code.length < CODE_LENGTH}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AuthIntro
        icon="mail-unread-outline"
        title={t('auth.code.title')}
        text={t('auth.code.text')}
        emphasis={email}
      />
      <CodeInput value={code} onChange={changeCode} error={error} />
      <ResendCodeButton email={email} firstResendAt={Number(resendAt)} />
      <Button label={t('auth.code.changeEmail')} variant="text" compact onPress={goBack} />
    </FormPage>
  );
}
