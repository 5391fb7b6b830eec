import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useTagLabelForm } from '@/hooks/editorDirectory/useTagLabelForm';
import type { EditorTag } from '@/services/generated';

interface Props {
  /** The tag to rename; absent for a new one. */
  tag?: EditorTag;
  onClose: () => void;
}

export function TagLabelSheet({ tag, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSubmitting } = useTagLabelForm(tag, onClose);
  return (
    <Sheet isOpen title={t(`editorDirectory.tags.${tag ? 'rename' : 'new'}`)} onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t('editorDirectory.tags.label')}
        autoCapitalize="none"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
