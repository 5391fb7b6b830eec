import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EditorOfficeRate } from '@/services/generated';
import { getRateKey, type RateTexts } from '@/utils/rateEntry';

import { accountChanged } from './session';

/** Offices reprice several times a day, so an older draft needs the editor's approval. */
const DRAFT_MAX_AGE_MS = 2 * 60 * 60 * 1000;

/** The server's reason for refusing a row. */
export interface RateRejection {
  fields: string[];
  message: string;
  needsConfirmation: boolean;
}

/** A row that the next save sends. A row marked as unchanged holds the stored prices. */
export interface RateDraft extends RateTexts {
  editedAt: number;
  /** The stored rate's `updatedAt` when the draft was written. */
  baseUpdatedAt: string | null;
  rejection?: RateRejection;
}

export type RateDrafts = Partial<Record<string, RateDraft>>;

export interface PendingRate {
  rate: EditorOfficeRate;
  draft: RateDraft;
}

const initialState: { byKey: RateDrafts } = { byKey: {} };

export const rateDraftsSlice = createSlice({
  name: 'rateDrafts',
  initialState,
  reducers: {
    rateDraftWritten: {
      prepare: (rate: EditorOfficeRate, { buy, sell }: RateTexts) => ({
        payload: {
          key: getRateKey(rate),
          draft: { buy, sell, editedAt: Date.now(), baseUpdatedAt: rate.updatedAt },
        },
      }),
      reducer(state, action: PayloadAction<{ key: string; draft: RateDraft }>) {
        state.byKey[action.payload.key] = action.payload.draft;
      },
    },
    rateDraftRejected(state, action: PayloadAction<{ key: string; rejection: RateRejection }>) {
      const draft = state.byKey[action.payload.key];
      if (draft) draft.rejection = action.payload.rejection;
    },
    rateDraftsDiscarded(state, action: PayloadAction<EditorOfficeRate[]>) {
      for (const rate of action.payload) delete state.byKey[getRateKey(rate)];
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
  selectors: { selectRateDrafts: (state) => state.byKey },
});

export const { rateDraftWritten, rateDraftRejected, rateDraftsDiscarded } = rateDraftsSlice.actions;
export const { selectRateDrafts } = rateDraftsSlice.selectors;

/** Pairs `rates` with their drafts. The draft of an office that has left the grid is skipped. */
export function listPendingRates(rates: EditorOfficeRate[], drafts: RateDrafts): PendingRate[] {
  return rates.flatMap((rate) => {
    const draft = drafts[getRateKey(rate)];
    return draft ? [{ rate, draft }] : [];
  });
}

/** True when the draft is old, or when its rate has been saved since it was written. */
export function isDraftOutdated({ rate, draft }: PendingRate, now: number): boolean {
  return now - draft.editedAt > DRAFT_MAX_AGE_MS || draft.baseUpdatedAt !== rate.updatedAt;
}
