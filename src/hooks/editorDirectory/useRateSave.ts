import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api';
import {
  api,
  type EditorOfficeRate,
  type OfficeRateEntry,
  useSaveOfficeRatesMutation,
} from '@/services/generated';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import {
  type PendingRate,
  rateDraftRejected,
  rateDraftsDiscarded,
  selectRateDrafts,
} from '@/store/rateDrafts';
import { getRateKey, parseRateTexts } from '@/utils/rateEntry';
import { showErrorToast } from '@/utils/toast';

import { useWrite } from '../useWrite';

interface RateSave {
  /** With `confirmsUnusual`, rows that the server asked to confirm are sent as confirmed. */
  saveRates: (confirmsUnusual: boolean) => Promise<void>;
  isSaving: boolean;
  isConfirming: boolean;
  stopConfirming: () => void;
}

/** Sends `pendingRates` in one request, and passes the first refused row to `revealRate`. */
export function useRateSave(
  pendingRates: PendingRate[],
  revealRate: (rate: EditorOfficeRate) => void,
): RateSave {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const runWrite = useWrite();
  const [saveOfficeRates, { isLoading }] = useSaveOfficeRatesMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function showRejections({ code, fields = {} }: ApiError): boolean {
    const needsConfirmation = code === 'confirmation_required';
    const rejectedRates = pendingRates.flatMap(({ rate }, index) => {
      const prefix = `items.${index}.`;
      const errors = Object.entries(fields).filter(([path]) => path.startsWith(prefix));
      if (!errors[0]) return [];
      const rejection = {
        fields: errors.map(([path]) => path.slice(prefix.length)),
        message: errors[0][1],
        needsConfirmation,
      };
      return [{ rate, rejection }];
    });
    if (!rejectedRates[0]) return false;

    for (const { rate, rejection } of rejectedRates)
      dispatch(rateDraftRejected({ key: getRateKey(rate), rejection }));
    revealRate(rejectedRates[0].rate);
    setIsConfirming(needsConfirmation);
    if (!needsConfirmation) showErrorToast(t('editorDirectory.rates.notSaved'));
    return true;
  }

  function showSavedRates(savedRates: EditorOfficeRate[]): void {
    // Without this, the inputs would show the previous prices until the refetch ends.
    const savedByKey = new Map(savedRates.map((rate) => [getRateKey(rate), rate]));
    dispatch(
      api.util.updateQueryData('listEditorOfficeRates', undefined, (page) => {
        page.items = page.items.map((rate) => savedByKey.get(getRateKey(rate)) ?? rate);
      }),
    );
    // A row that was edited during the request keeps its draft.
    const drafts = selectRateDrafts(store.getState());
    const sentRates = pendingRates.filter(({ rate, draft }) => drafts[getRateKey(rate)] === draft);
    dispatch(rateDraftsDiscarded(sentRates.map(({ rate }) => rate)));
  }

  async function saveRates(confirmsUnusual: boolean): Promise<void> {
    setIsConfirming(false);
    const items: OfficeRateEntry[] = [];
    for (const { rate, draft } of pendingRates) {
      const parsedRate = parseRateTexts(draft);
      if ('error' in parsedRate) {
        revealRate(rate);
        showErrorToast(t('editorDirectory.rates.notSaved'));
        return;
      }
      const { organizationId, currency } = rate;
      const confirmed = confirmsUnusual && draft.rejection?.needsConfirmation === true;
      items.push({ organizationId, currency, ...parsedRate.prices, confirmed });
    }
    const result = await runWrite(() => saveOfficeRates({ officeRateBatch: { items } }).unwrap(), {
      successMessage: t('editorDirectory.rates.saved', { count: items.length }),
      showError: showRejections,
    });
    if (result.ok) showSavedRates(result.data.items);
  }

  return {
    saveRates,
    isSaving: isLoading,
    isConfirming,
    stopConfirming: () => setIsConfirming(false),
  };
}
