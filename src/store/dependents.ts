import type { ListCollection, RecordMap, RecordReference } from '../types/records';
import type { RootState } from './rootReducer';
import { selectUnsortedRecords } from './selectors';

/** Returns the records that the server deletes together with the given one. */
export function selectDependents(state: RootState, { collection, id }: RecordReference) {
  function findReferences<Collection extends ListCollection>(
    name: Collection,
    isDependent: (record: RecordMap[Collection]) => boolean,
  ): RecordReference[] {
    return selectUnsortedRecords(state, name)
      .filter(isDependent)
      .map((record) => ({ collection: name, id: record.id }));
  }

  if (collection !== 'clients' && collection !== 'photos') return [];
  const belongsToClient = ({ clientId }: { clientId: string | null }) => clientId === id;
  const photos = findReferences('photos', belongsToClient);
  const photoIds = new Set(collection === 'photos' ? [id] : photos.map((photo) => photo.id));
  const dependsOnPhotoOrClient = (record: { clientId: string | null; photoId: string }) =>
    belongsToClient(record) || photoIds.has(record.photoId);

  return [
    ...photos,
    ...findReferences('analyses', dependsOnPhotoOrClient),
    ...findReferences('looks', dependsOnPhotoOrClient),
    ...findReferences('inspirations', dependsOnPhotoOrClient),
    ...findReferences('maps', belongsToClient),
    ...findReferences('consultations', belongsToClient),
    ...findReferences(
      'appointments',
      (appointment) => belongsToClient(appointment) && Date.parse(appointment.start) > Date.now(),
    ),
  ];
}
