// Both thunks keep a concurrent sync from receiving a 401. That would end the session as expired,
// which leaves the user's data on the phone.
import { deleteAccount, logOut } from '../../services/api/accounts';
import type { AppThunk } from '../types';
import { endSession } from './session';

/** Ends the session on the phone at once, and tells the server if it can be reached. */
export function signOutOfAccount(options: { wipeData: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { token } = getState().session;
    const sessionEnd = dispatch(endSession(options));
    void Promise.allSettled([logOut(api, token)]);
    await sessionEnd;
  };
}

export function deleteAccountAndCache(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api, runExclusive }) =>
    runExclusive(async () => {
      await deleteAccount(api);
      await dispatch(endSession({ wipeData: true }));
    });
}
