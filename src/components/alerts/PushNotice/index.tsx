import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/device';
import type { PushDelivery } from '@/hooks/alerts/usePushDelivery';

/** Explains why pushes would not arrive on this phone and offers the fix. */
export function PushNotice({ failure, enable }: PushDelivery): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  if (!failure) return null;
  const actions = {
    denied: { label: t('common.openSettings'), onPress: links.openSettings },
    undetermined: { label: t('alerts.push.allow'), onPress: enable },
    unregistered: { label: t('common.retry'), onPress: enable },
  };
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      text={t(`alerts.push.${failure}`)}
      action={actions[failure]}
    />
  );
}
