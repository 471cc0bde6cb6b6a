import { createAction } from '@reduxjs/toolkit';
import type { CollectionName, Session } from '../types/api.generated';
import type {
  CachedStyleFits,
  Edit,
  LostEdit,
  OpenPhoto,
  RecordReference,
  StepDraft,
  SyncedRecord,
} from '../types/records';

export type RecordsByCollection = Partial<Record<CollectionName, SyncedRecord[]>>;

/** What the phone stores for one user. */
export interface UserData {
  records: RecordsByCollection;
  edits: Edit[];
  lostEdits: LostEdit[];
  stepDrafts: StepDraft[];
  styleFits: CachedStyleFits[];
  openPhotos: OpenPhoto[];
  /** null until the first pull has delivered a page. */
  cursor: number | null;
  isFirstSyncComplete: boolean;
}

export interface ServerChanges {
  changes?: RecordsByCollection;
  deletions?: RecordReference[];
  cursor?: number;
  hasMore?: boolean;
}

export interface OpenedSession extends Session {
  userData: UserData;
  /** Whether a previous process sent DELETE /account without learning the outcome. */
  isDeletionUnconfirmed: boolean;
}

export type SessionEndReason = 'signedOut' | 'expired';

// Actions that several slices handle.
export const openSession = createAction<OpenedSession>('session/open');
export const closeSession = createAction<SessionEndReason>('session/close');
export const addDeferredRecords = createAction<RecordsByCollection>('records/addDeferredRecords');
export const applyServerChanges = createAction<ServerChanges>('records/applyServerChanges');
