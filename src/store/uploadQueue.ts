import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/api';
import type { MediaType } from '@/services/generated';

import { networkChanged, selectIsOnline } from './connectivity';
import { selectIsSignedIn, selectUser } from './session';

/** Bounds the retries of an upload that always breaks while the API answers other requests. */
const MAX_AUTOMATIC_ATTEMPTS = 3;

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

interface UploadFailure {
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

export function isQueuedUpload(item: QueuedUpload | { id: string }): item is QueuedUpload {
  return 'fileName' in item;
}

/** A broken connection is retried automatically; an error response waits for the user. */
export function needsManualRetry({ error, attemptCount }: UploadFailure): boolean {
  const isConnectionError = error.status === 'network' || error.status === 'timeout';
  return !isConnectionError || attemptCount >= MAX_AUTOMATIC_ATTEMPTS;
}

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
    uploadStopped(state) {
      state.active = null;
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
    builder.addCase(networkChanged, (state) => {
      // The runner restarts an upload whose attempt count changes.
      for (const id of Object.keys(state.failures)) {
        if (id !== state.active?.id) delete state.failures[id];
      }
    }),
  selectors: {
    selectUploadProgress: ({ active }, id: string) =>
      active?.id === id ? active.progress : undefined,
    selectUploadFailure: (state, id: string): UploadFailure | undefined => state.failures[id],
  },
});

export const {
  uploadQueued,
  uploadStarted,
  uploadProgressed,
  uploadStopped,
  uploadFailed,
  uploadRetried,
  uploadRemoved,
} = uploadQueueSlice.actions;
export const { selectUploadProgress, selectUploadFailure } = uploadQueueSlice.selectors;

type State = { uploadQueue: UploadQueueState } & Parameters<typeof selectUser>[0] &
  Parameters<typeof selectIsOnline>[0];

/** The current account's uploads, oldest first. */
export const selectQueuedUploads = createSelector(
  [(state: State) => state.uploadQueue.items, (state: State) => selectUser(state)?.id],
  (items, userId) => items.filter((item) => item.userId === userId),
);

export function selectQueuedUploadCount(state: State): number {
  return selectQueuedUploads(state).length;
}

/** The upload that is being sent, or else the oldest one that can be sent now. */
export function selectNextUpload(state: State): QueuedUpload | undefined {
  if (!selectIsSignedIn(state)) return undefined;
  const { active, failures } = state.uploadQueue;
  const uploads = selectQueuedUploads(state);
  if (active) return uploads.find(({ id }) => id === active.id);
  if (!selectIsOnline(state)) return undefined;
  return uploads.find(({ id, rejection }) => {
    const failure = failures[id];
    return !rejection && !(failure && needsManualRetry(failure));
  });
}
