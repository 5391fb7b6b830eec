import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountChanged } from './session';

/** The unsent part of an editor form. */
export interface Draft {
  /** Only the fields that differ from the stored record. */
  changes: Record<string, unknown>;
  /** The record's version when the first change was made; absent for a new record. */
  version?: number;
}

interface DraftsState {
  entries: Record<string, Draft | undefined>;
}

const initialState: DraftsState = { entries: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** An existing draft keeps its version, so that further typing does not hide a conflict. */
    draftEdited(state, action: PayloadAction<Draft & { key: string }>) {
      const { key, changes, version } = action.payload;
      state.entries[key] = { changes, version: state.entries[key]?.version ?? version };
    },
    draftRebased(state, action: PayloadAction<{ key: string; version?: number }>) {
      const draft = state.entries[action.payload.key];
      if (draft) draft.version = action.payload.version;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      delete state.entries[action.payload];
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
  selectors: {
    selectDraft: (state, key: string) => state.entries[key],
    selectHasDraft: (state, key: string) => state.entries[key] !== undefined,
  },
});

export const { draftEdited, draftRebased, draftRemoved } = draftsSlice.actions;
export const { selectDraft, selectHasDraft } = draftsSlice.selectors;

/** The key of the form for the record `id` of `resource`, or for a new record. */
export function getDraftKey(resource: string, id = 'new'): string {
  return `${resource}/${id}`;
}
