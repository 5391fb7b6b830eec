import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api';
import type { IconName } from '@/components/ui/Icon';
import { useErrorText } from '@/hooks/useErrorText';

import { StateMessage } from '../StateMessage';

const ICONS: Partial<Record<ApiError['status'], IconName>> = {
  network: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  404: 'compass-outline',
};

interface Props {
  error: ApiError;
  /** Without it, and for a 404, the action leads to the first tab. */
  onRetry?: () => void;
}

export function ErrorMessage({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const action =
    onRetry && error.status !== 404
      ? { label: t('common.retry'), onPress: onRetry }
      : { label: t('common.errors.goHome'), onPress: () => router.dismissTo('/') };
  return (
    <StateMessage
      icon={ICONS[error.status] ?? 'alert-circle-outline'}
      {...getErrorText(error)}
      actions={[action]}
    />
  );
}
