import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useWrite } from '@/hooks/useWrite';
import { type EditorOfficeRate, useDeleteOfficeRateMutation } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { rateDraftsDiscarded } from '@/store/rateDrafts';

interface Props {
  rate: EditorOfficeRate;
  onClose: () => void;
}

export function RemoveRateSheet({ rate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const [deleteOfficeRate] = useDeleteOfficeRateMutation();
  const { organizationId, currency, name } = rate;

  async function removeRate(): Promise<void> {
    const result = await runWrite(() => deleteOfficeRate({ organizationId, currency }).unwrap(), {
      successMessage: t('editorDirectory.rates.removed'),
    });
    if (result.ok) dispatch(rateDraftsDiscarded([rate]));
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('editorDirectory.rates.removeTitle', { currency })}
      text={t('editorDirectory.rates.removeText', { name })}
      confirmLabel={t('editorDirectory.rates.remove')}
      onConfirm={removeRate}
      onClose={onClose}
    />
  );
}
