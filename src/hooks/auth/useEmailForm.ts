import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { createFieldErrorHandler } from '../useWrite';

import { useCodeRequest } from './useCodeRequest';

interface EmailForm {
  control: Control<{ email: string }>;
  submit: () => void;
  isSubmitting: boolean;
}

/** Requests a sign-in code for the typed address and opens the code screen. */
export function useEmailForm(): EmailForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestCode } = useCodeRequest();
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
      const resendAt = await requestCode(email, { showError: createFieldErrorHandler(form) });
      if (!resendAt) return;
      lastDelivery.current = { email, resendAt };
    }
    if (navigation.isFocused())
      router.push({ pathname: '/sign-in/code', params: lastDelivery.current });
  });

  return {
    control: form.control,
    submit: () => void submit(),
    isSubmitting: form.formState.isSubmitting,
  };
}
