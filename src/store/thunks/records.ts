import type { LocalImage } from '../../services/device/DeviceServices';
import { createUpdatedAt, DEFAULT_FIELDS } from '../../services/sync/collections';
import type { Photo } from '../../types/api.generated';
import type {
  DeleteEdit,
  QueuedCollection,
  QueuedRecord,
  RecordFields,
  RecordMap,
} from '../../types/records';
import { createId } from '../../utils/createId';
import { selectDependents } from '../dependents';
import { selectEdit, selectRecord, selectUser } from '../selectors';
import { setEdits } from '../slices/editsSlice';
import type { AppThunk } from '../types';
import { synchronizeRecords } from './sync';

function omitUndefined(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Saving a look or an inspiration to a client moves its photo to that client. */
function movePhoto(record: QueuedRecord, previousRecord: QueuedRecord | undefined): AppThunk {
  return (dispatch, getState) => {
    if (!('photoId' in record) || !record.clientId) return;
    const { photoId, clientId } = record;
    if (previousRecord && 'clientId' in previousRecord && previousRecord.clientId === clientId) {
      return;
    }
    const photo = selectRecord(getState(), 'photos', photoId);
    if (photo && photo.clientId !== clientId) {
      dispatch(updateRecord('photos', photo.id, { clientId }));
    }
  };
}

function queueRecord<Collection extends QueuedCollection>(
  collection: Collection,
  id: string,
  fields: object,
): AppThunk<RecordMap[Collection]> {
  return (dispatch, getState) => {
    const previousRecord = selectRecord(getState(), collection, id);
    const updatedAt = createUpdatedAt(previousRecord?.updatedAt);
    const record = {
      ...DEFAULT_FIELDS[collection],
      ownerId: selectUser(getState())?.id,
      createdAt: updatedAt,
      ...previousRecord,
      ...omitUndefined(fields),
      id,
      updatedAt,
    } as RecordMap[Collection];

    const isDeleted = selectEdit(getState(), { collection, id })?.operation === 'delete';
    if (isDeleted || !selectUser(getState())) return record;
    const mutationId = createId();
    dispatch(
      setEdits([{ operation: 'put', collection, id, record, mutationId, status: 'queued' }]),
    );
    if (collection !== 'consultations') dispatch(movePhoto(record, previousRecord));
    void dispatch(synchronizeRecords());
    return record;
  };
}

/** Creates a record, or changes the one with fields.id. Works offline and returns at once. */
export function saveRecord<Collection extends QueuedCollection>(
  collection: Collection,
  fields: RecordFields<Collection> & { id?: string },
): AppThunk<RecordMap[Collection]> {
  return queueRecord(collection, fields.id ?? createId(), fields);
}

/** Changes some fields of a record. Does nothing when the record has been deleted. */
export function updateRecord<Collection extends QueuedCollection>(
  collection: Collection,
  id: string,
  changes: Partial<RecordFields<Collection>>,
): AppThunk {
  return (dispatch, getState) => {
    if (selectRecord(getState(), collection, id)) dispatch(queueRecord(collection, id, changes));
  };
}

/** Deletes a record and its dependents, and discards their queued edits. Works offline. */
export function deleteRecord(collection: QueuedCollection | 'analyses', id: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const deletion = { operation: 'delete', mutationId: createId() } as const;
    const dependentEdits = selectDependents(state, { collection, id }).map(
      (dependent): DeleteEdit => ({
        ...deletion,
        ...dependent,
        // The server's cascade does not reach a record that only an unsent edit made a dependent.
        status: selectEdit(state, dependent) ? 'queued' : 'awaitingPull',
      }),
    );
    dispatch(setEdits([{ ...deletion, collection, id, status: 'queued' }, ...dependentEdits]));
    void dispatch(synchronizeRecords());
  };
}

/** Deletes a photo unless the server knows a record that uses it, in which case it reappears. */
export function deleteUnusedPhoto(id: string): AppThunk {
  return (dispatch) => {
    const deletion = { operation: 'delete', mutationId: createId(), status: 'queued' } as const;
    dispatch(setEdits([{ ...deletion, collection: 'photos', id, ifUnused: true }]));
    void dispatch(synchronizeRecords());
  };
}

/** Keeps an image on the phone and returns its mediaId. It is uploaded with the record using it. */
export function saveMedia(image: Pick<LocalImage, 'uri'>): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { mediaCache }) => {
    const mediaId = createId();
    await mediaCache.saveImage(mediaId, image.uri);
    return mediaId;
  };
}

export function savePhoto(image: LocalImage, clientId?: string | null): AppThunk<Promise<Photo>> {
  return async (dispatch) => {
    const mediaId = await dispatch(saveMedia(image));
    const { width, height } = image;
    return dispatch(saveRecord('photos', { mediaId, width, height, clientId }));
  };
}
