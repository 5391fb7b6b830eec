import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountChanged } from './session';

export const MAX_DRAFT_COUNT = 50;
/** Of all drafts together. Android's storage reads at most 2 MB a key. */
export const MAX_DRAFT_CHARACTERS = 600_000;

/** The unsent part of an editor form. */
interface Draft {
  key: string;
  /** Only the fields that differ from the stored record. */
  changes: Record<string, unknown>;
  /** The record's version when the first change was made; absent for a new record. */
  version?: number;
}

interface DraftsState {
  /** The most recently edited first. */
  items: (Draft & { characterCount: number })[];
}

const initialState: DraftsState = { items: [] };

function findDraft({ items }: DraftsState, key: string): Draft | undefined {
  return items.find((draft) => draft.key === key);
}

function exceedsLimits({ items }: DraftsState): boolean {
  const characterCount = items.reduce((sum, draft) => sum + draft.characterCount, 0);
  return items.length > MAX_DRAFT_COUNT || characterCount > MAX_DRAFT_CHARACTERS;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** An existing draft keeps its version, so that further typing does not hide a conflict. */
    draftEdited(state, action: PayloadAction<Draft>) {
      const { key, changes } = action.payload;
      const characterCount = JSON.stringify(changes).length;
      // Such a text is far past a form's limits, and storing it would evict every other draft.
      if (characterCount > MAX_DRAFT_CHARACTERS / 2) return;
      const version = findDraft(state, key)?.version ?? action.payload.version;
      const otherDrafts = state.items.filter((draft) => draft.key !== key);
      state.items = [{ key, changes, version, characterCount }, ...otherDrafts];
      while (exceedsLimits(state)) state.items.pop();
    },
    draftRebased(state, action: PayloadAction<Omit<Draft, 'changes'>>) {
      const draft = findDraft(state, action.payload.key);
      if (draft) draft.version = action.payload.version;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter((draft) => draft.key !== action.payload);
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
  selectors: {
    selectDraft: findDraft,
    selectHasDraft: (state, key: string) => findDraft(state, key) !== undefined,
  },
});

export const { draftEdited, draftRebased, draftRemoved } = draftsSlice.actions;
export const { selectDraft, selectHasDraft } = draftsSlice.selectors;

/** The key of the form for the record `id` of `resource`, or for a new record. */
export function getDraftKey(resource: string, id = 'new'): string {
  return `${resource}/${id}`;
}
