import type { CollectionName } from '../../src/types/api.generated';
import type { QueuedCollection, RecordFields, RecordMap } from '../../src/types/records';
import { createId } from '../../src/utils/createId';
import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

export function createRecordHandlers(state: InMemoryState): Handlers {
  function createPutHandler<Collection extends QueuedCollection>(collection: Collection) {
    return ({ params, body }: { params: { id: string }; body: RecordFields<Collection> }) => {
      const fields: object = { ...body, ...params, mutationId: undefined };
      return state.addRecord(collection, fields as typeof body & Partial<RecordMap[Collection]>);
    };
  }

  function createDeleteHandler(collection: CollectionName) {
    return ({ params }: { params: { id: string } }) => state.deleteRecord(collection, params.id);
  }

  function isPhotoUsed(id: string) {
    return (['analyses', 'looks', 'inspirations', 'consultations'] as const).some((collection) =>
      state.listRecords(collection).some(({ photoId }) => photoId === id),
    );
  }

  return {
    'GET /sync': ({ query }) => state.readSyncPage(query.cursor ?? 0),
    'POST /media': () => ({ mediaId: createId(), width: 1200, height: 1600 }),
    'PUT /clients/{id}': createPutHandler('clients'),
    'PUT /photos/{id}': createPutHandler('photos'),
    'PUT /maps/{id}': createPutHandler('maps'),
    'PUT /looks/{id}': createPutHandler('looks'),
    'PUT /inspirations/{id}': createPutHandler('inspirations'),
    'PUT /consultations/{id}': createPutHandler('consultations'),
    'PUT /services/{id}': ({ params, body: { name, durationMin, priceText = '' } }) =>
      state.putRecord('services', {
        ...state.createRecordBase(params.id),
        name,
        durationMin,
        priceText,
      }),
    'DELETE /clients/{id}': createDeleteHandler('clients'),
    'DELETE /photos/{id}': ({ params, query }) => {
      if (!query.ifUnused || !isPhotoUsed(params.id)) state.deleteRecord('photos', params.id);
    },
    'DELETE /analyses/{id}': createDeleteHandler('analyses'),
    'DELETE /maps/{id}': createDeleteHandler('maps'),
    'DELETE /looks/{id}': createDeleteHandler('looks'),
    'DELETE /inspirations/{id}': createDeleteHandler('inspirations'),
    'DELETE /consultations/{id}': createDeleteHandler('consultations'),
    'DELETE /services/{id}': createDeleteHandler('services'),
  };
}
