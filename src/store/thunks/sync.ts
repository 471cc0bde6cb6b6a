import { getErrorMessage, isNetworkError, UserFacingError } from '../../services/api/errors';
import { fetchCatalogue, fetchSyncPage, fetchUser } from '../../services/api/records';
import type { QueuedCollection } from '../../types/records';
import { applyServerChanges } from '../actions';
import { selectEdit, selectEdits } from '../selectors';
import { setCatalogue } from '../slices/catalogueSlice';
import { removeEdits } from '../slices/editsSlice';
import { updateUser } from '../slices/sessionSlice';
import { setSyncError } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { pushEdits } from './push';

/** Resolves to whether more pages follow. */
function pullPage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    if (getState().session.status !== 'signedIn') return false;
    const page = await fetchSyncPage(api, getState().sync.cursor ?? 0);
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

function refreshReferenceData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (getState().sync.isReferenceDataFresh) return;
    const [catalogue, user] = await Promise.all([fetchCatalogue(api), fetchUser(api)]);
    dispatch(setCatalogue(catalogue));
    dispatch(updateUser(user));
  };
}

/** Pushes the queue and pulls the server's changes. Never rejects: a failure is stored. */
export function synchronize(): AppThunk<Promise<void>> {
  return (dispatch, getState, { runSyncRound }) =>
    runSyncRound(async () => {
      const { session, sync } = getState();
      if (session.status !== 'signedIn' || !sync.isNetworkConnected) return;
      // A failed push must not keep new bookings from arriving, so every step runs.
      const results = await Promise.allSettled([
        dispatch(pushEdits()),
        dispatch(pullChanges()),
        dispatch(refreshReferenceData()),
      ]);
      // A network error shows as the offline state.
      const failure = results
        .filter((result) => result.status === 'rejected')
        .find(({ reason }) => !isNetworkError(reason));
      dispatch(setSyncError(failure ? getErrorMessage(failure.reason) : null));
    });
}

/** Resolves once the server has the record's latest edit, at once for an id without one. */
export function waitUntilUploaded(
  collection: QueuedCollection,
  id: string | null | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getEdit = () => (id ? selectEdit(getState(), { collection, id }) : undefined);
    if (getEdit()?.status === 'queued') {
      await dispatch(pushEdits()).catch((error) => {
        if (getEdit()?.status === 'queued') throw error;
      });
    }
    const edit = getEdit();
    if (edit?.status === 'rejected') throw new UserFacingError(edit.rejectionReason);
  };
}
