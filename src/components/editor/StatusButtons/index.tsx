import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';

const ACTION_ICONS = {
  save: 'checkmark-outline',
  saveDraft: 'document-outline',
  publish: 'paper-plane-outline',
  schedule: 'time-outline',
  unpublish: 'eye-off-outline',
  archive: 'archive-outline',
  cancelEvent: 'close-circle-outline',
} satisfies Record<string, IconName>;

type ActionName = keyof typeof ACTION_ICONS;

/** A way to save a publication, and the status that it results in. */
export interface StatusAction<Status> {
  name: ActionName;
  status: Status;
}

interface Props<Status> {
  primary: StatusAction<Status>;
  /** One is shown as a button; several open in a sheet. */
  others: StatusAction<Status>[];
  onSubmit: (status: Status, successMessage: string) => void;
  isSubmitting: boolean;
  disabled: boolean;
}

export function StatusButtons<Status>({
  primary,
  others,
  onSubmit,
  isSubmitting,
  disabled,
}: Props<Status>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyOther = others.length === 1 ? others[0] : undefined;

  const getLabel = (name: ActionName): string => t(`editorContent.actions.${name}.label`);

  function submitAction(name: ActionName): void {
    const action = others.find((other) => other.name === name) ?? primary;
    onSubmit(action.status, t(`editorContent.actions.${name}.done`));
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Row>
      <Button
        variant="secondary"
        icon={onlyOther ? undefined : 'swap-vertical'}
        label={onlyOther ? getLabel(onlyOther.name) : t('editorContent.changeStatus')}
        onPress={onlyOther ? () => submitAction(onlyOther.name) : openSheet}
        disabled={disabled || isSubmitting}
        style={styles.secondary}
      />
      <Button
        label={getLabel(primary.name)}
        onPress={() => submitAction(primary.name)}
        isBusy={isSubmitting}
        disabled={disabled}
        style={styles.primary}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editorContent.changeStatusTitle')}
        options={others.map(({ name }) => ({
          value: name,
          label: getLabel(name),
          icon: ACTION_ICONS[name],
          isDestructive: name === 'cancelEvent',
        }))}
        onSelect={submitAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 2, flexShrink: 1 },
});
