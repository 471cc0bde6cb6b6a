import type { AxiosInstance } from 'axios';
import { sendDeletion } from '../../services/api/records';
import { getRecordId } from '../../services/sync/collections';
import type { CollectionName } from '../../types/api.generated';
import type { RecordMap } from '../../types/records';
import { applyServerChanges } from '../actions';
import { findServerRecord } from '../slices/recordsReducer';
import type { AppThunk } from '../types';
import { synchronizeRecords } from './sync';

/** Stores a record that the server returned, unless a pull has delivered a newer copy. */
export function receiveRecord<Collection extends CollectionName>(
  collection: Collection,
  record: RecordMap[Collection],
): AppThunk {
  return (dispatch, getState) => {
    const id = getRecordId(record);
    const storedRecord = findServerRecord(getState().records, { collection, id });
    if (storedRecord && storedRecord.updatedAt > record.updatedAt) return;
    dispatch(applyServerChanges({ changes: { [collection]: [record] } }));
  };
}

/** Runs a write that needs a connection, stores its response and pulls its side effects. */
export function writeOnline<Collection extends CollectionName>(
  collection: Collection,
  sendRequest: (api: AxiosInstance) => Promise<RecordMap[Collection]>,
): AppThunk<Promise<RecordMap[Collection]>> {
  return async (dispatch, _getState, { api }) => {
    const record = await sendRequest(api);
    dispatch(receiveRecord(collection, record));
    void dispatch(synchronizeRecords());
    return record;
  };
}

export function deleteOnline(collection: CollectionName, id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await sendDeletion(api, { collection, id });
    dispatch(applyServerChanges({ deletions: [{ collection, id }] }));
    void dispatch(synchronizeRecords());
  };
}
