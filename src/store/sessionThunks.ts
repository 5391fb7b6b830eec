import { accountChanged, selectUser, sessionStarted } from './session';

import type { AppThunk } from '.';

import { addTagTypes, api, type Session } from '@/services/generated';

/** Returns to the guest state and drops everything cached for the account. */
export function endSession(): AppThunk {
  return (dispatch) => {
    dispatch(accountChanged());
    dispatch(api.util.resetApiState());
  };
}

export function startSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    const expiredUser = selectUser(getState());
    if (expiredUser && expiredUser.id !== session.user.id) dispatch(endSession());
    dispatch(sessionStarted(session));
    // Public responses also depend on the caller, for example through blocked authors.
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}
