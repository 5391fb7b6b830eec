import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toApiError } from '@/api';

import { endSession } from './sessionThunks';

import type { AppThunk } from '.';

const initialState: { tokens: string[] } = { tokens: [] };

/** The tokens of sessions that have ended on this phone but not yet on the server. */
export const revocationQueueSlice = createSlice({
  name: 'revocationQueue',
  initialState,
  reducers: {
    tokenQueued(state, action: PayloadAction<string>) {
      state.tokens.push(action.payload);
    },
    tokenRevoked(state, action: PayloadAction<string>) {
      state.tokens = state.tokens.filter((token) => token !== action.payload);
    },
  },
  selectors: { selectQueuedTokens: (state) => state.tokens },
});

export const { selectQueuedTokens } = revocationQueueSlice.selectors;
const { tokenQueued, tokenRevoked } = revocationQueueSlice.actions;

/** Ends the session at once, also offline, and leaves its revocation to the queue. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const { token } = getState().session;
    if (token) dispatch(tokenQueued(token));
    dispatch(endSession());
  };
}

/** Revokes `token`, which also stops the account's pushes. After a failure it stays queued. */
export function revokeToken(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      await httpClient.delete('/auth/sessions/current', {
        headers: { Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      // A 401 means that the session no longer exists.
      if (toApiError(error).status !== 401) return;
    }
    dispatch(tokenRevoked(token));
  };
}
