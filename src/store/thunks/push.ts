import { getErrorMessage, getErrorStatus } from '../../services/api/errors';
import { sendDeletion, sendPut } from '../../services/api/records';
import { findNextEdit, getMediaId, OPTIONAL_REFERENCES } from '../../services/sync/collections';
import type { Edit, LostEdit, PutEdit } from '../../types/records';
import { applyServerChanges } from '../actions';
import type { RootState } from '../rootReducer';
import { selectEdit, selectEdits } from '../selectors';
import { removeEdits, setEdits } from '../slices/editsSlice';
import { addLostEdit } from '../slices/lostEditsSlice';
import { findServerRecord } from '../slices/recordsReducer';
import type { AppThunk } from '../types';

/** The 4xx statuses after which the same request can succeed. */
const RETRYABLE_STATUSES = [401, 408, 429];

function isRejection(status: number | undefined): boolean {
  return status !== undefined && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

/** False when the user changed the record again while edit was being sent. */
function isLatestEdit(state: RootState, edit: Edit): boolean {
  return selectEdit(state, edit)?.mutationId === edit.mutationId;
}

/** A record that was created and deleted offline is unknown to the server. */
function clearDeletedReferences(state: RootState, edit: PutEdit): PutEdit {
  const clearedFields = Object.entries(edit.record).flatMap(([field, id]) => {
    const collection = OPTIONAL_REFERENCES[edit.collection]?.[field];
    const isDeleted = collection && selectEdit(state, { collection, id })?.operation === 'delete';
    return isDeleted ? [[field, null]] : [];
  });
  return { ...edit, record: { ...edit.record, ...Object.fromEntries(clearedFields) } };
}

function finishPut(edit: PutEdit, lossCause?: LostEdit['cause']): AppThunk {
  return (dispatch, getState) => {
    if (!isLatestEdit(getState(), edit)) return;
    const { mutationId, collection, record } = edit;
    // A photo holds nothing that the user typed; the look or inspiration on it is reported.
    if (lossCause && collection !== 'photos') {
      dispatch(addLostEdit({ mutationId, collection, record, cause: lossCause }));
    }
    dispatch(removeEdits([edit]));
  };
}

function uploadNewImage(edit: PutEdit): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { mediaCache }) => {
    const mediaId = getMediaId(edit.record);
    if (mediaId && mediaId !== getMediaId(findServerRecord(getState().records, edit))) {
      await mediaCache.uploadImage(mediaId);
    }
  };
}

function pushPut(edit: PutEdit): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const storedRecord = await sendPut(api, clearDeletedReferences(getState(), edit));
    dispatch(applyServerChanges({ changes: { [edit.collection]: [storedRecord] } }));
    // The server never stores an applied edit with a later time than the edit's own.
    const isSuperseded = storedRecord.updatedAt > edit.record.updatedAt;
    dispatch(finishPut(edit, isSuperseded ? 'newerEdit' : undefined));
  };
}

function pushDeletion(edit: Exclude<Edit, PutEdit>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await sendDeletion(api, edit);
    dispatch(setEdits([{ ...edit, status: 'awaitingPull' }]));
  };
}

function pushEdit(edit: Edit): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, runExclusive }) => {
    // Otherwise a restart could resend an older edit of this phone and report it as lost.
    await Promise.allSettled([persistence.saveChanges()]);
    if (!isLatestEdit(getState(), edit)) return;
    try {
      // The upload changes no record, so pulls may run during it.
      if (edit.operation === 'put') await dispatch(uploadNewImage(edit));
      await runExclusive(async () => {
        if (!isLatestEdit(getState(), edit)) return;
        await dispatch(edit.operation === 'put' ? pushPut(edit) : pushDeletion(edit));
      });
    } catch (error) {
      const status = getErrorStatus(error);
      if (!isRejection(status)) throw error;
      if (!isLatestEdit(getState(), edit)) return;
      if (edit.operation === 'put' && status === 410) {
        dispatch(finishPut(edit, 'deletion'));
      } else if (edit.operation === 'delete' && status === 404) {
        dispatch(setEdits([{ ...edit, status: 'awaitingPull' }]));
      } else {
        const rejectionReason = getErrorMessage(error);
        dispatch(setEdits([{ ...edit, status: 'rejected', rejectionReason }]));
      }
    }
  };
}

/**
 * Sends the queue in dependency order, until it is empty or shouldStop returns true. Rejects on a
 * failure that a later attempt can overcome.
 */
export function pushEdits(shouldStop = () => false): AppThunk<Promise<void>> {
  return async (dispatch, getState, { runExclusivePush }) => {
    async function pushNextEdit(): Promise<boolean> {
      const edit = findNextEdit(selectEdits(getState()));
      if (!edit || shouldStop()) return false;
      await dispatch(pushEdit(edit));
      return true;
    }

    let hasMore = true;
    while (hasMore) hasMore = await runExclusivePush(pushNextEdit);
  };
}
