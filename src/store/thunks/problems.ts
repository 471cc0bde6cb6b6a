import type { Edit, LostEdit } from '../../types/records';
import { selectEdits } from '../selectors';
import { removeEdits, setEdits } from '../slices/editsSlice';
import { dismissLostEdit } from '../slices/lostEditsSlice';
import { findServerRecord } from '../slices/recordsReducer';
import type { AppThunk } from '../types';
import { deleteRecord, updateRecord } from './records';
import { synchronizeRecords } from './sync';

/** Queues every rejected edit again, since one rejection can be the cause of another. */
export function retryRejectedEdits(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const edits = selectEdits(getState()).filter(({ status }) => status === 'rejected');
    dispatch(setEdits(edits.map((edit) => ({ ...edit, status: 'queued' }))));
    return dispatch(synchronizeRecords());
  };
}

/** Returns to the server's copy, or deletes a record that the server never stored. */
export function discardRejectedEdit(edit: Edit): AppThunk {
  return (dispatch, getState) => {
    if (edit.operation === 'put' && !findServerRecord(getState().records, edit)) {
      dispatch(deleteRecord(edit.collection, edit.id));
    } else {
      dispatch(removeEdits([edit]));
    }
  };
}

/** Saves the version that lost as a new edit. */
export function restoreLostEdit({ mutationId, collection, record }: LostEdit): AppThunk {
  return (dispatch) => {
    dispatch(updateRecord(collection, record.id, record));
    dispatch(dismissLostEdit(mutationId));
  };
}
