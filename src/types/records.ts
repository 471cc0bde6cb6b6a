import type {
  ClientInput,
  CollectionName,
  ConsultationInput,
  InspirationInput,
  LashMapInput,
  LookInput,
  PhotoInput,
  StyleFit,
  SyncPage,
} from './api.generated';

export type RecordMap = {
  [Collection in CollectionName]: NonNullable<SyncPage['changes'][Collection]>[number];
};

export type SyncedRecord = RecordMap[CollectionName];

/** The collections that hold one record per owner, identified by ownerId. */
export type SingletonCollection = 'availability' | 'studio';
export type ListCollection = Exclude<CollectionName, SingletonCollection>;

interface InputMap {
  clients: ClientInput;
  maps: LashMapInput;
  photos: PhotoInput;
  looks: LookInput;
  inspirations: InspirationInput;
  consultations: ConsultationInput;
}

/** The collections that can be changed offline. */
export type QueuedCollection = keyof InputMap;
export type QueuedRecord = RecordMap[QueuedCollection];

export type RecordFields<Collection extends QueuedCollection> = Omit<
  InputMap[Collection],
  'updatedAt' | 'createdAt' | 'mutationId'
>;

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

export interface PutEdit extends RecordReference {
  operation: 'put';
  collection: QueuedCollection;
  mutationId: string;
  record: QueuedRecord;
  status: 'queued' | 'rejected';
  rejectionReason?: string;
}

export interface DeleteEdit extends RecordReference {
  operation: 'delete';
  mutationId: string;
  /** For a photo: the server keeps it if any record uses it. */
  ifUnused?: boolean;
  /** awaitingPull hides the record until a pull has delivered its tombstone. */
  status: 'queued' | 'rejected' | 'awaitingPull';
  rejectionReason?: string;
}

/** The latest local change of one record that the server has not confirmed. */
export type Edit = PutEdit | DeleteEdit;

/** A local change that lost to a newer edit or to a deletion. */
export interface LostEdit {
  mutationId: string;
  collection: QueuedCollection;
  record: QueuedRecord;
  cause: 'newerEdit' | 'deletion';
}

/** The unsaved state of one consultation step's editor. */
export interface StepDraft {
  id: string;
  consultationId: string;
  /** Identifies what the editor started from. value is void once that has changed. */
  baseKey: string;
  value: unknown;
}

/** The response of GET /analyses/{id}/styles. id is the analysis's. */
export interface CachedStyleFits {
  id: string;
  /** Identifies what was ranked. fits is void once that has changed. */
  versionKey: string;
  /** Milliseconds since the epoch. */
  loadedAt: number;
  fits: StyleFit[];
}

export interface OpenPhoto {
  id: string;
}
