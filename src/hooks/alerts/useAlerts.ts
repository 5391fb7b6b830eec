import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import type { AlertDraft } from '@/services/alerts';
import {
  type Alert,
  api,
  useDeleteAlertMutation,
  useSaveAlertMutation,
} from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { useCachedQuery } from '../useCachedQuery';
import type { ListState } from '../usePagedQuery';
import { useWrite, type WriteOptions } from '../useWrite';

import { type PushDelivery, usePushDelivery } from './usePushDelivery';

export interface AlertCollection {
  query: ListState<Alert>;
  pushDelivery: PushDelivery;
  /** `undeliverable`: the alert is saved and enabled, but this phone would receive no push. */
  saveAlert: (
    draft: AlertDraft,
    options?: WriteOptions,
  ) => Promise<'saved' | 'undeliverable' | 'failed'>;
  deleteAlert: (id: string) => Promise<boolean>;
}

/** The user's rate alerts; a guest has none. */
export function useAlerts(): AlertCollection {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const pushDelivery = usePushDelivery();
  const user = useAppSelector(selectUser);
  const query = useCachedQuery(api.endpoints.listAlerts, user ? undefined : skipToken);
  const [sendSave] = useSaveAlertMutation();
  const [sendDelete] = useDeleteAlertMutation();

  return {
    query: { ...query, data: query.data?.items },
    pushDelivery,
    async saveAlert({ id, symbol, thresholdPct, window, enabled }, options) {
      const alertInput = { symbol, thresholdPct, window, enabled };
      const result = await runWrite(() => sendSave({ id, alertInput }).unwrap(), options);
      if (!result.ok) return 'failed';
      const isDeliverable = !enabled || (await pushDelivery.enable());
      return isDeliverable ? 'saved' : 'undeliverable';
    },
    async deleteAlert(id) {
      const successMessage = t('alerts.deleted');
      return (await runWrite(() => sendDelete({ id }).unwrap(), { successMessage })).ok;
    },
  };
}
