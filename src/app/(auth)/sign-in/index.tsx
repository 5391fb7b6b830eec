import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { LegalConsent } from '@/components/auth/LegalConsent';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useEmailForm } from '@/hooks/auth/useEmailForm';

export default function EmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSubmitting } = useEmailForm();

  return (
    <FormPage
      footer={<Button label={t('auth.email.submit')} isBusy={isSubmitting} onPress={submit} />}
    >
      <AuthIntro icon="person-outline" title={t('auth.email.title')} text={t('auth.email.text')} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <LegalConsent />
    </FormPage>
  );
}
