import { addTagTypes, api, type Session } from '@/services/generated';

import { offlineCacheCleared } from './offlineCache';
import {
  accountChanged,
  expiredSessionClosed,
  selectDraftOwnerId,
  sessionStarted,
} from './session';

import type { AppThunk } from '.';

/** Returns to the guest state and drops everything cached for the account. */
export function endSession(): AppThunk {
  return (dispatch) => {
    dispatch(accountChanged());
    dispatch(api.util.resetApiState());
  };
}

/** Returns to the guest state, but keeps unsent drafts in case the same account signs in again. */
export function closeExpiredSession(): AppThunk {
  return (dispatch) => {
    dispatch(expiredSessionClosed());
    dispatch(offlineCacheCleared());
    dispatch(api.util.resetApiState());
  };
}

export function startSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    const draftOwnerId = selectDraftOwnerId(getState());
    if (draftOwnerId && draftOwnerId !== session.user.id) dispatch(endSession());
    dispatch(sessionStarted(session));
    // Public responses also depend on the caller, for example through blocked authors.
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}
