import { deleteAccount, logOut } from '../../services/api/accounts';
import { getErrorStatus } from '../../services/api/errors';
import { setDeletionStatus } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { endSession, expireSession } from './session';

/** Ends the session on the phone at once, and tells the server if it can be reached. */
export function signOutOfAccount(options: { wipeData: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { token } = getState().session;
    // Ending the session first keeps a concurrent request's 401 from marking it as expired.
    const sessionEnd = dispatch(endSession(options));
    void Promise.allSettled([logOut(api, token)]);
    await sessionEnd;
  };
}

/** Wipes the phone's data even if a concurrent request answers 401 first; see handleUnauthorized. */
export function deleteAccountAndCache(): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, persistence, runExclusive }) =>
    runExclusive(async () => {
      const isRetry = getState().session.deletionStatus === 'unconfirmed';
      dispatch(setDeletionStatus('pending'));
      // The stored status survives a restart. A full storage must not prevent the deletion.
      await Promise.allSettled([persistence.saveChanges()]);
      try {
        await deleteAccount(api);
      } catch (error) {
        const isUnauthorized = getErrorStatus(error) === 401;
        // The server applied the previous request, which also deleted the session.
        if (isUnauthorized && isRetry) return dispatch(endSession({ wipeData: true }));
        if (isUnauthorized) await dispatch(expireSession());
        else dispatch(setDeletionStatus('unconfirmed'));
        throw error;
      }
      await dispatch(endSession({ wipeData: true }));
    });
}
