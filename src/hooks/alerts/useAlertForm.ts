import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import { type AlertDraft, formatThreshold, parseThreshold } from '@/services/alerts';
import type { AlertWindow } from '@/services/generated';
import { showSuccessToast } from '@/utils/toast';

import { useSignIn } from '../useSignIn';

import type { AlertCollection } from './useAlerts';

interface AlertFormValues {
  thresholdText: string;
  window: AlertWindow;
  enabled: boolean;
}

interface AlertForm {
  values: AlertFormValues;
  /** Null while `thresholdText` is invalid. */
  thresholdPct: number | null;
  status: 'editing' | 'saving' | 'undeliverable';
  changeValues: (changes: Partial<AlertFormValues>) => void;
  submit: () => void;
}

/** A guest fills in the form first and signs in to save it. */
export function useAlertForm(
  draft: AlertDraft,
  saveAlert: AlertCollection['saveAlert'],
  onSaved: () => void,
): AlertForm {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { requireSignIn } = useSignIn();
  const [status, setStatus] = useState<AlertForm['status']>('editing');
  const [values, setValues] = useState<AlertFormValues>({
    thresholdText: formatThreshold(draft.thresholdPct),
    window: draft.window,
    enabled: draft.enabled,
  });
  const thresholdPct = parseThreshold(values.thresholdText);

  async function saveValues(): Promise<void> {
    if (thresholdPct === null) return;
    setStatus('saving');
    const result = await saveAlert({ ...draft, ...values, thresholdPct });
    setStatus(result === 'undeliverable' ? result : 'editing');
    if (result !== 'saved') return;
    haptics.playSuccess();
    showSuccessToast(t('alerts.saved'));
    onSaved();
  }

  return {
    values,
    thresholdPct,
    status,
    changeValues: (changes) => setValues({ ...values, ...changes }),
    submit: () => requireSignIn(() => void saveValues()),
  };
}
