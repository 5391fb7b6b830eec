import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/layout/FormPage';
import { DiscardConfirmation } from '@/components/media/DiscardConfirmation';
import { MediaChooser } from '@/components/media/MediaChooser';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import { useUploadForm } from '@/hooks/useUploadForm';
import { selectIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';
import { MAX_CAPTION_LENGTH } from '@/utils/mediaLimits';

export default function UploadScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const picker = useMediaPicker();
  const form = useUploadForm(picker.media);

  return (
    <>
      <Stack.Screen options={{ title: t('media.upload.title') }} />
      <FormPage
        footer={
          <Button
            label={t('media.upload.submit')}
            disabled={!picker.media || picker.isPicking}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        }
      >
        {!isOnline && (
          <Notice tone="warning" icon="cloud-offline-outline" text={t('media.upload.offline')} />
        )}
        <MediaChooser picker={picker} />
        <FormTextField
          control={form.control}
          name="caption"
          label={t('media.upload.caption')}
          placeholder={t('media.upload.captionPlaceholder')}
          multiline
          countLimit={MAX_CAPTION_LENGTH}
        />
        <Notice icon="shield-checkmark-outline" text={t('media.upload.reviewNote')} />
      </FormPage>
      <DiscardConfirmation isEnabled={form.hasUnsentInput} />
    </>
  );
}
