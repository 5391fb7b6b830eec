import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/store/hooks';
import { selectIsSessionExpired } from '@/store/session';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';

interface Props extends SheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  /** The sheet shows progress until this settles, then closes. After a 401 it stays open. */
  onConfirm: () => Promise<unknown> | void;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const [isBusy, setIsBusy] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsBusy(true);
    await onConfirm();
    setIsBusy(false);
    if (!selectIsSessionExpired(store.getState())) sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{text}</Text>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={handleConfirm}
        />
        <Button label={t('common.cancel')} variant="text" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
