import { shallowEqual } from 'react-redux';
import { getErrorMessage, isNetworkError, UserFacingError } from '../../services/api/errors';
import { fetchCatalogue, fetchSyncPage, fetchUser } from '../../services/api/records';
import type { QueuedCollection } from '../../types/records';
import { createCoalescingRunner } from '../../utils/tasks';
import { applyServerChanges } from '../actions';
import { selectEdit, selectEdits, selectUser } from '../selectors';
import { setCatalogue } from '../slices/catalogueSlice';
import { removeEdits } from '../slices/editsSlice';
import { updateUser } from '../slices/sessionSlice';
import { setSyncError } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { pushEdits } from './push';

/** Short enough that an open app shows a new booking within 30 s, even if one pull fails. */
export const POLL_INTERVAL_MS = 10_000;

/** Resolves to whether more pages follow. */
function pullPage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const { session, sync } = getState();
    // A tombstone that is pulled before its record is loaded would leave the record in storage.
    if (session.status !== 'signedIn' || !sync.isCacheLoaded) return false;
    const page = await fetchSyncPage(api, sync.cursor ?? 0);
    dispatch(applyServerChanges(page));
    if (page.hasMore) return true;

    const deletions = selectEdits(getState()).filter(({ operation }) => operation === 'delete');
    // An unsent deletion still hides its dependents.
    if (deletions.length > 0 && deletions.every(({ status }) => status === 'awaitingPull')) {
      dispatch(removeEdits(deletions));
    }
    return false;
  };
}

function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { runExclusive }) => {
    let hasMore = true;
    while (hasMore) hasMore = await runExclusive(() => dispatch(pullPage()));
  };
}

/** Pulls every POLL_INTERVAL_MS during the push, and once after it, even if it fails. */
function pushAndPull(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const runCoalesced = createCoalescingRunner();
    const requestPull = () => runCoalesced(() => dispatch(pullChanges()));
    // Only the final pull's failure is reported.
    const pollTimer = setInterval(() => requestPull().catch(() => {}), POLL_INTERVAL_MS);
    try {
      await dispatch(pushEdits());
    } finally {
      clearInterval(pollTimer);
      await requestPull();
    }
  };
}

/** Fetches the name and the role, which GET /sync does not deliver. */
export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const previousUser = selectUser(getState());
    if (!previousUser) return;
    const user = await fetchUser(api);
    // A profile that was saved during the request is newer than the response.
    const isResponseCurrent = selectUser(getState()) === previousUser;
    if (isResponseCurrent && !shallowEqual(user, previousUser)) dispatch(updateUser(user));
  };
}

function refreshReferenceData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (getState().sync.isReferenceDataFresh) return;
    const [catalogue] = await Promise.all([fetchCatalogue(api), dispatch(refreshUser())]);
    dispatch(setCatalogue(catalogue));
  };
}

function exchangeChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { session, sync } = getState();
    if (session.status !== 'signedIn' || !sync.isNetworkConnected) return;
    const results = await Promise.allSettled([
      dispatch(pushAndPull()),
      dispatch(refreshReferenceData()),
    ]);
    // A network error shows as the offline state.
    const failure = results
      .filter((result) => result.status === 'rejected')
      .find(({ reason }) => !isNetworkError(reason));
    dispatch(setSyncError(failure ? getErrorMessage(failure.reason) : null));
  };
}

/** Finishes loading the cache, then pushes and pulls. Never rejects: a failure is stored. */
export function synchronizeRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence, runSyncRound }) =>
    runSyncRound(async () => {
      try {
        if (!getState().sync.isCacheLoaded) await persistence.loadDeferredRecords(dispatch);
        await dispatch(exchangeChanges());
      } catch (error) {
        dispatch(setSyncError(getErrorMessage(error)));
      }
    });
}

/** Resolves once the server has the record's latest edit, at once for an id without one. */
export function waitUntilUploaded(
  collection: QueuedCollection,
  id: string | null | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getEdit = () => (id ? selectEdit(getState(), { collection, id }) : undefined);
    const isSent = () => getEdit()?.status !== 'queued';
    if (!isSent()) await dispatch(pushEdits(isSent));
    const edit = getEdit();
    if (edit?.status === 'rejected') throw new UserFacingError(edit.rejectionReason);
  };
}
