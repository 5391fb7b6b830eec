import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type ReviewItem, useSaveReviewMutation } from '@/services/generated';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import {
  type ReviewDraft,
  reviewDraftChanged,
  reviewDraftRemoved,
  selectReviewDraft,
} from '@/store/reviewDrafts';
import { createOptionalText } from '@/utils/validation';

import { useWrite } from '../useWrite';

export const MAX_REVIEW_LENGTH = 1000;

type ReviewErrors = Partial<Record<keyof ReviewDraft, string>>;

interface ReviewFormState {
  values: ReviewDraft;
  errors: ReviewErrors;
  /** Whether the form opened with changes that were never sent. */
  isDraftRestored: boolean;
  isSubmitting: boolean;
  changeValues: (changes: Partial<ReviewDraft>) => void;
  discardDraft: () => void;
  submit: () => Promise<void>;
}

/** The values are the stored draft, else `review`, so nothing typed depends on the open sheet. */
export function useReviewForm(
  organizationId: string,
  review: ReviewItem | null,
  onSaved: () => void,
): ReviewFormState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const runWrite = useWrite();
  const [saveReview, { isLoading }] = useSaveReviewMutation();
  const draft = useAppSelector((state) => selectReviewDraft(state, organizationId));
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const [errors, setErrors] = useState<ReviewErrors>({});
  const values = draft ?? { stars: review?.stars ?? 0, text: review?.text ?? '' };

  function changeValues(changes: Partial<ReviewDraft>): void {
    setErrors({});
    dispatch(reviewDraftChanged({ organizationId, draft: { ...values, ...changes } }));
  }

  function discardDraft(): void {
    setErrors({});
    setIsDraftRestored(false);
    dispatch(reviewDraftRemoved(organizationId));
  }

  async function submit(): Promise<void> {
    const parsed = z
      .object({
        stars: z.number().min(1, t('reviews.form.starsRequired')),
        text: createOptionalText(t, MAX_REVIEW_LENGTH),
      })
      .safeParse(values);
    if (!parsed.success) {
      const { stars, text } = z.flattenError(parsed.error).fieldErrors;
      return setErrors({ stars: stars?.[0], text: text?.[0] });
    }

    const reviewInput = { organizationId, ...parsed.data };
    const result = await runWrite(() => saveReview({ reviewInput }).unwrap(), {
      successMessage: t('reviews.form.saved'),
      showError({ fields }) {
        setErrors({ text: fields?.text });
        return fields?.text !== undefined;
      },
    });
    // The user may have reopened the sheet and typed more during the request.
    const hasNewerDraft = selectReviewDraft(store.getState(), organizationId) !== draft;
    if (!result.ok || hasNewerDraft) return;
    onSaved();
    discardDraft();
  }

  return {
    values,
    errors,
    isDraftRestored,
    isSubmitting: isLoading,
    changeValues,
    discardDraft,
    submit,
  };
}
