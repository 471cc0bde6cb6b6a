import type { CollectionName } from '../../types/api.generated';
import type {
  Edit,
  QueuedCollection,
  RecordMap,
  RecordReference,
  SyncedRecord,
} from '../../types/records';

/** In dependency order: a record refers only to collections that precede its own. */
export const COLLECTION_NAMES: CollectionName[] = [
  'clients',
  'maps',
  'photos',
  'analyses',
  'looks',
  'inspirations',
  'consultations',
  'services',
  'appointments',
  'availability',
  'studio',
];

/** What a new record holds until the server's copy arrives. */
export const DEFAULT_FIELDS = {
  clients: {
    email: null,
    phone: null,
    notes: '',
    allergies: '',
    patchTestDate: null,
    source: 'manual',
  },
  maps: {
    clientId: null,
    rightEyeZones: null,
    texture: 'classic',
    overlayAsset: 'standard',
    favourite: false,
  },
  photos: { clientId: null },
  looks: { clientId: null, name: '', styleId: null, mapId: null, drawing: null, favourite: false },
  inspirations: { clientId: null, note: '' },
  consultations: {
    clientId: null,
    answers: {},
    currentStep: 'client',
    photoId: null,
    analysisId: null,
    styleId: null,
    lookId: null,
    mapId: null,
  },
} satisfies { [Collection in QueuedCollection]: Partial<RecordMap[Collection]> };

/** The references that become null when their target is deleted. */
export const OPTIONAL_REFERENCES: Partial<Record<CollectionName, Record<string, CollectionName>>> =
  {
    looks: { mapId: 'maps' },
    consultations: { photoId: 'photos', lookId: 'looks', mapId: 'maps' },
  };

export function getRecordId(record: SyncedRecord): string {
  return 'id' in record ? record.id : record.ownerId;
}

export function getRecordKey({ collection, id }: RecordReference): string {
  return `${collection}/${id}`;
}

export function getMediaId(record: SyncedRecord | undefined): string | undefined {
  if (record && 'mediaId' in record) return record.mediaId;
  return record && 'renderMediaId' in record ? record.renderMediaId : undefined;
}

/** Deletions go last, so that a record moved away from a client survives that client's deletion. */
function getSendRank(edit: Edit): number {
  if (edit.operation === 'put') return COLLECTION_NAMES.indexOf(edit.collection);
  // A photo is unused only after the deletion of its looks.
  return COLLECTION_NAMES.length + (edit.ifUnused ? 1 : 0);
}

export function findNextEdit(edits: Edit[]): Edit | undefined {
  return edits
    .filter(({ status }) => status === 'queued')
    .sort((first, second) => getSendRank(first) - getSendRank(second))[0];
}

/** Returns a time after previousUpdatedAt, even when the phone's clock is slow. */
export function createUpdatedAt(previousUpdatedAt?: string): string {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
