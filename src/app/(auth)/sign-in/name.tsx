import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCloseSignIn } from '@/hooks/auth/useCloseSignIn';
import { useDisplayNameForm } from '@/hooks/useDisplayNameForm';

export default function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSubmitting } = useDisplayNameForm(useCloseSignIn());
  return (
    <FormPage
      footer={<Button label={t('common.continue')} isBusy={isSubmitting} onPress={submit} />}
    >
      <AuthIntro icon="happy-outline" title={t('auth.name.title')} text={t('auth.name.text')} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormPage>
  );
}
