import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useModeration } from '@/hooks/editor/useModeration';
import type { ModeratedMedia } from '@/services/generated';
import { spacing } from '@/theme';
import { createRequiredText } from '@/utils/validation';

const MAX_REASON_LENGTH = 300;
const COMMON_REASONS = ['offTopic', 'quality', 'advertising', 'offensive', 'privacy'] as const;

interface Props {
  item: ModeratedMedia;
  onClose: () => void;
}

/** Asks for the reason to reject a pending item or to withdraw an approved one. */
export function RejectionSheet({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { decideMedia } = useModeration();
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    defaultValues: { rejectReason: '' },
    resolver: zodResolver(z.object({ rejectReason: createRequiredText(t, MAX_REASON_LENGTH) })),
  });
  const submit = handleSubmit(async ({ rejectReason }) => {
    if (await decideMedia(item.id, { status: 'rejected', rejectReason })) onClose();
  });
  const action = item.status === 'approved' ? 'withdraw' : 'reject';
  const reasons = COMMON_REASONS.map((name) => t(`editorContent.rejection.reasons.${name}`));

  return (
    <Sheet isOpen onClose={onClose} title={t(`editorContent.rejection.${action}.title`)}>
      <Row wrap style={styles.reasons}>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={watch('rejectReason') === reason}
            onPress={() => setValue('rejectReason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="rejectReason"
        label={t('editorContent.rejection.reason')}
        hint={t('editorContent.rejection.hint')}
      />
      <Button
        variant="danger"
        label={t(`editorContent.rejection.${action}.confirm`)}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reasons: { rowGap: spacing.sm } });
