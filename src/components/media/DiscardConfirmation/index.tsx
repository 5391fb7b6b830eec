import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before any navigation closes the upload screen while `isEnabled`. */
export function DiscardConfirmation({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        isOpen
        onClose={() => setBlockedAction(null)}
        title={t('media.upload.discard.title')}
        text={t('media.upload.discard.text')}
        confirmLabel={t('media.upload.discard.confirm')}
        onConfirm={() => navigation.dispatch(blockedAction)}
      />
    )
  );
}
