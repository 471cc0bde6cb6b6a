import { fetchUser } from '../../services/api/records';
import type { Session } from '../../types/api.generated';
import { closeSession, openSession, type SessionEndReason } from '../actions';
import { selectHasLocalOnlyWork, selectUser } from '../selectors';
import { setCatalogue } from '../slices/catalogueSlice';
import { setToken } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { synchronizeRecords } from './sync';

function loadSession(
  { token, user }: Session,
  isDeletionUnconfirmed = false,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const userData = await persistence.loadUserData(user.id);
    persistence.detachUser();
    dispatch(openSession({ token, user, userData, isDeletionUnconfirmed }));
    persistence.attachUser(user.id);
    void dispatch(synchronizeRecords());
  };
}

/** Signs in with the server's response, and resumes what this user left on the phone. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionToken }) => {
    await sessionToken.save(session.token);
    await dispatch(loadSession(session));
  };
}

/** Resumes the stored session. It needs no connection when the phone also holds the user. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, persistence, sessionToken }) => {
    const [appData, token] = await Promise.all([persistence.loadAppData(), sessionToken.load()]);
    if (appData.catalogue) dispatch(setCatalogue(appData.catalogue));
    if (token) dispatch(setToken(token));
    // The iOS keychain outlives a reinstall, so a token can exist without a stored user.
    const user = token && (appData.user ?? (await fetchUser(api).catch(() => null)));
    if (token && user) await dispatch(loadSession({ token, user }, appData.isDeletionRequested));
    else dispatch(closeSession('signedOut'));
  };
}

interface EndSessionOptions {
  /** Whether to delete the user's cache, unsent edits and image files from the phone. */
  wipeData: boolean;
  reason?: SessionEndReason;
}

export function endSession(options: EndSessionOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, sessionToken }) => {
    const user = selectUser(getState());
    if (options.wipeData) persistence.detachUser();
    dispatch(closeSession(options.reason ?? 'signedOut'));
    await sessionToken.clear();
    // The store's subscriber reports a failed write.
    await Promise.allSettled([persistence.saveChanges()]);
    if (user && options.wipeData) await persistence.deleteUserData(user.id);
  };
}

/**
 * Ends a session that the server has revoked. The cache stays only with work that would be lost,
 * since the cause may be a stolen phone or an account that was deleted on another one.
 */
export function expireSession(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(endSession({ wipeData: !selectHasLocalOnlyWork(getState()), reason: 'expired' }));
}

/** Handles a 401 for the current token, which means either expiry or a deleted account. */
export function handleUnauthorized(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { deletionStatus } = getState().session;
    // deleteAccountAndCache ends the session once its own request has settled.
    if (deletionStatus === 'pending') return;
    if (deletionStatus === 'unconfirmed') await dispatch(endSession({ wipeData: true }));
    else await dispatch(expireSession());
  };
}
