import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateAccountMutation } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { createRequiredText } from '@/utils/validation';

import { createFieldErrorHandler, useWrite } from './useWrite';

const MAX_NAME_LENGTH = 50;

interface DisplayNameForm {
  control: Control<{ displayName: string }>;
  submit: () => void;
  isSubmitting: boolean;
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [updateAccount] = useUpdateAccountMutation();
  const displayName = useAppSelector(selectUser)?.displayName ?? '';
  const form = useForm({
    values: { displayName },
    resolver: zodResolver(z.object({ displayName: createRequiredText(t, MAX_NAME_LENGTH) })),
  });

  const submit = form.handleSubmit(async (accountUpdate) => {
    const result = await runWrite(() => updateAccount({ accountUpdate }).unwrap(), {
      showError: createFieldErrorHandler(form),
    });
    if (result.ok) onSaved();
  });

  return {
    control: form.control,
    submit: () => void submit(),
    isSubmitting: form.formState.isSubmitting,
  };
}
