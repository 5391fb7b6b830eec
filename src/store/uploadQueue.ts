import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { networkChanged } from './connectivity';
import { accountChanged, selectUser } from './session';

import type { ApiError } from '@/api';
import type { MediaType } from '@/services/generated';

/** Bounds the retries of an upload that always breaks while the API answers other requests. */
export const MAX_AUTOMATIC_ATTEMPTS = 3;

/** The stored format. Later releases must keep reading it. */
export interface QueuedUpload {
  /** Also the `Idempotency-Key`. */
  id: string;
  userId: string;
  /** A name in the files adapter, never a path. */
  fileName: string;
  mimeType: string;
  type: MediaType;
  caption: string;
  durationSec: number | null;
  /** Why a retry cannot succeed. */
  rejection: ApiError | null;
}

export interface UploadFailure {
  error: ApiError;
  attemptCount: number;
}

/** Only `items` is persisted, so a restart retries every failed upload. */
interface UploadQueueState {
  items: QueuedUpload[];
  active: { id: string; progress: number } | null;
  failures: Record<string, UploadFailure>;
}

const initialState: UploadQueueState = { items: [], active: null, failures: {} };

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    uploadQueued(state, action: PayloadAction<QueuedUpload>) {
      state.items.push(action.payload);
    },
    uploadStarted(state, action: PayloadAction<string>) {
      state.active = { id: action.payload, progress: 0 };
    },
    uploadProgressed(state, action: PayloadAction<{ id: string; progress: number }>) {
      if (state.active?.id === action.payload.id) state.active = action.payload;
    },
    uploadFailed(state, action: PayloadAction<{ id: string; error: ApiError }>) {
      const { id, error } = action.payload;
      const item = state.items.find((candidate) => candidate.id === id);
      if (state.active?.id === id) state.active = null;
      // After a 401 the item waits for the next sign-in.
      if (!item || error.status === 401) return;
      if (error.status === 413 || error.status === 422) item.rejection = error;
      else
        state.failures[id] = { error, attemptCount: (state.failures[id]?.attemptCount ?? 0) + 1 };
    },
    uploadRetried(state, action: PayloadAction<string>) {
      delete state.failures[action.payload];
    },
    uploadRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== action.payload);
      delete state.failures[action.payload];
      if (state.active?.id === action.payload) state.active = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountChanged, () => initialState)
      .addCase(networkChanged, (state) => {
        state.failures = {};
      }),
});

export const {
  uploadQueued,
  uploadStarted,
  uploadProgressed,
  uploadFailed,
  uploadRetried,
  uploadRemoved,
} = uploadQueueSlice.actions;

type State = { uploadQueue: UploadQueueState } & Parameters<typeof selectUser>[0];

/** The current account's uploads, oldest first. */
export const selectQueuedUploads = createSelector(
  [(state: State) => state.uploadQueue.items, (state: State) => selectUser(state)?.id],
  (items, userId) => items.filter((item) => item.userId === userId),
);

export function selectQueuedUploadCount(state: State): number {
  return selectQueuedUploads(state).length;
}
