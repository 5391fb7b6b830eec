import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PickedMedia } from '@/device/mediaPicker';
import { useAppDispatch } from '@/store/hooks';
import { enqueueUpload } from '@/store/uploadQueueThunks';
import { MAX_CAPTION_LENGTH } from '@/utils/mediaLimits';
import { showErrorToast } from '@/utils/toast';
import { createOptionalText } from '@/utils/validation';

import { useSignIn } from './useSignIn';

interface UploadForm {
  control: Control<{ caption: string }>;
  submit: () => void;
  isSubmitting: boolean;
  hasUnsentInput: boolean;
}

/** Queues `media` with its caption, then opens the user's list, where the upload shows progress. */
export function useUploadForm(media: PickedMedia | null): UploadForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requireSignIn } = useSignIn();
  const [isQueued, setIsQueued] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { caption: '' },
    resolver: zodResolver(z.object({ caption: createOptionalText(t, MAX_CAPTION_LENGTH) })),
  });
  const { isDirty, isSubmitting } = formState;

  const queueUpload = handleSubmit(async ({ caption }) => {
    if (!media) return;
    try {
      await dispatch(enqueueUpload(media, caption));
      setIsQueued(true);
    } catch {
      showErrorToast(t('media.upload.storeFailed'));
    }
  });

  // An effect, so that the screen's discard confirmation is already off when it closes.
  useEffect(() => {
    if (isQueued) router.dismissTo('/my/media');
  }, [isQueued]);

  return {
    control,
    submit: () => requireSignIn(() => void queueUpload()),
    isSubmitting: isSubmitting || isQueued,
    hasUnsentInput: !isQueued && (media !== null || isDirty),
  };
}
