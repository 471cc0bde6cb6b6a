import { COLLECTION_NAMES } from '../../services/sync/collections';
import type { StorageEntries } from '../../services/sync/versionedStorage';
import type { CollectionName } from '../../types/api.generated';
import type {
  CachedStyleFits,
  Edit,
  LostEdit,
  OpenPhoto,
  StepDraft,
  SyncedRecord,
} from '../../types/records';
import type { UserData } from '../actions';
import type { RootState } from '../rootReducer';

// A user's storage has the keys <collection>/<id>, edits/<collection>/<id>,
// lostEdits/<mutationId>, stepDrafts/<consultationId>/<step>, styleFits/<analysisId>,
// openPhotos/<photoId>, cursor and isFirstSyncComplete.

/** Nearly all of a cache's bytes. They are read after the first screen is shown. */
const DEFERRED_KEY_PATTERN = /^(looks|maps|analyses)\//;

export function isDeferredKey(key: string): boolean {
  return DEFERRED_KEY_PATTERN.test(key);
}

type EntryValue =
  SyncedRecord | Edit | LostEdit | StepDraft | CachedStyleFits | OpenPhoto | undefined;

export interface EntryChange {
  key: string;
  previousValue: EntryValue;
  value: EntryValue;
}

/** Returns the keys whose values differ by identity. */
function listChangedKeys<Value>(
  previous: Record<string, Value> = {},
  current: Record<string, Value> = {},
): string[] {
  if (previous === current) return [];
  return [
    ...Object.keys(current).filter((key) => previous[key] !== current[key]),
    ...Object.keys(previous).filter((key) => !(key in current)),
  ];
}

function listEntityChanges(
  keyPrefix: string,
  previous: Record<string, EntryValue> | undefined,
  current: Record<string, EntryValue> | undefined,
): EntryChange[] {
  return listChangedKeys(previous, current).map((id) => ({
    key: `${keyPrefix}/${id}`,
    previousValue: previous?.[id],
    value: current?.[id],
  }));
}

export function listEntryChanges(previous: RootState, current: RootState): EntryChange[] {
  const recordChanges = COLLECTION_NAMES.flatMap((collection) => {
    const previousShards = previous.records[collection];
    const shards = current.records[collection];
    return listChangedKeys(previousShards, shards).flatMap((shardKey) =>
      listEntityChanges(collection, previousShards?.[shardKey], shards?.[shardKey]),
    );
  });
  return [
    ...recordChanges,
    ...listEntityChanges('edits', previous.edits.entities, current.edits.entities),
    ...listEntityChanges('lostEdits', previous.lostEdits.entities, current.lostEdits.entities),
    ...listEntityChanges('stepDrafts', previous.stepDrafts.entities, current.stepDrafts.entities),
    ...listEntityChanges('styleFits', previous.styleFits.entities, current.styleFits.entities),
    ...listEntityChanges('openPhotos', previous.openPhotos.entities, current.openPhotos.entities),
  ];
}

export function parseUserData(entries: StorageEntries): UserData {
  const userData: UserData = {
    records: {},
    edits: [],
    lostEdits: [],
    stepDrafts: [],
    styleFits: [],
    openPhotos: [],
    cursor: null,
    isFirstSyncComplete: false,
  };
  for (const [key, value] of entries) {
    const [keyPrefix] = key.split('/');
    if (keyPrefix === 'cursor') userData.cursor = Number(value);
    else if (keyPrefix === 'isFirstSyncComplete') userData.isFirstSyncComplete = Boolean(value);
    else if (keyPrefix === 'edits') userData.edits.push(value as Edit);
    else if (keyPrefix === 'lostEdits') userData.lostEdits.push(value as LostEdit);
    else if (keyPrefix === 'stepDrafts') userData.stepDrafts.push(value as StepDraft);
    else if (keyPrefix === 'styleFits') userData.styleFits.push(value as CachedStyleFits);
    else if (keyPrefix === 'openPhotos') userData.openPhotos.push(value as OpenPhoto);
    else (userData.records[keyPrefix as CollectionName] ??= []).push(value as SyncedRecord);
  }
  return userData;
}
