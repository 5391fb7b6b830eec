import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { LegalConsent } from '@/components/auth/LegalConsent';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { createFieldErrorHandler, useWrite } from '@/hooks/useWrite';
import { useRequestCodeMutation } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

export default function EmailScreen(): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [requestCode] = useRequestCodeMutation();
  const expiredUser = useAppSelector(selectUser);
  const lastDelivery = useRef({ email: '', resendAt: 0 });
  const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(z.regexes.unicodeEmail, t('auth.email.invalid'));
  const form = useForm({
    defaultValues: { email: expiredUser?.email ?? '' },
    resolver: zodResolver(z.object({ email: emailSchema })),
  });

  const submit = form.handleSubmit(async ({ email }) => {
    // A user who came back from the code screen can still use the code already sent.
    const hasRecentCode =
      lastDelivery.current.email === email && Date.now() < lastDelivery.current.resendAt;
    if (!hasRecentCode) {
      const result = await runWrite(() => requestCode({ codeRequest: { email } }).unwrap(), {
        showError: createFieldErrorHandler(form),
      });
      if (!result.ok) return;
      lastDelivery.current = {
        email,
        resendAt: Date.now() + result.data.resendAfterSeconds * 1000,
      };
    }
    router.push({ pathname: '/sign-in/code', params: lastDelivery.current });
  });

  return (
    <FormPage
      footer={
        <Button
          label={t('auth.email.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <AuthIntro icon="person-outline" title={t('auth.email.title')} text={t('auth.email.text')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <LegalConsent />
    </FormPage>
  );
}
