import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountChanged } from './session';

export interface ReviewDraft {
  /** Zero until the user chooses. */
  stars: number;
  text: string;
}

const initialState: { byOrganizationId: Record<string, ReviewDraft> } = { byOrganizationId: {} };

/** Unsent reviews. They outlive their sheet, a sign-in after a 401 and a restart. */
export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState,
  reducers: {
    reviewDraftChanged(
      state,
      action: PayloadAction<{ organizationId: string; draft: ReviewDraft }>,
    ) {
      state.byOrganizationId[action.payload.organizationId] = action.payload.draft;
    },
    reviewDraftRemoved(state, action: PayloadAction<string>) {
      delete state.byOrganizationId[action.payload];
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
  selectors: {
    selectReviewDraft: (state, organizationId: string): ReviewDraft | undefined =>
      state.byOrganizationId[organizationId],
  },
});

export const { reviewDraftChanged, reviewDraftRemoved } = reviewDraftsSlice.actions;
export const { selectReviewDraft } = reviewDraftsSlice.selectors;
