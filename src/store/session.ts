import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { tokenRejected } from '@/api';
import { type Account, api, type Session } from '@/services/generated';

/** A user without a token is an expired session, which waits for a new sign-in. */
interface SessionState {
  token: string | null;
  user: Account | null;
  /** The account whose drafts remain after it declined to sign in again. */
  lastUserId?: string;
}

const initialState: SessionState = { token: null, user: null };

/** The phone passes to another account or to a guest: slices drop their private data. */
export const accountChanged = createAction('session/accountChanged');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => action.payload,
    expiredSessionClosed: (state) => ({ ...initialState, lastUserId: state.user?.id }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountChanged, () => initialState)
      .addCase(tokenRejected, (state, action) => {
        if (state.token === action.payload) state.token = null;
      })
      .addMatcher(
        isAnyOf(
          api.endpoints.getAccount.matchFulfilled,
          api.endpoints.updateAccount.matchFulfilled,
        ),
        (state, action) => {
          if (state.user?.id === action.payload.id) state.user = action.payload;
        },
      ),
  selectors: {
    selectUser: (state) => state.user,
    selectDraftOwnerId: (state) => state.user?.id ?? state.lastUserId,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionExpired: (state) => state.user !== null && state.token === null,
  },
});

export const { sessionStarted, expiredSessionClosed } = sessionSlice.actions;
export const { selectUser, selectDraftOwnerId, selectIsSignedIn, selectIsSessionExpired } =
  sessionSlice.selectors;
