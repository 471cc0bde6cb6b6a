import type { UnknownAction } from '@reduxjs/toolkit';
import { COLLECTION_NAMES, getRecordId } from '../../services/sync/collections';
import type { CollectionName } from '../../types/api.generated';
import type { RecordReference, SyncedRecord } from '../../types/records';
import {
  addDeferredRecords,
  applyServerChanges,
  closeSession,
  openSession,
  type RecordsByCollection,
  type ServerChanges,
} from '../actions';

/**
 * A collection is split by the first two characters of the id. An immutable update copies one
 * shard, so its cost does not follow the size of the collection.
 */
export type Shards = Record<string, Record<string, SyncedRecord>>;

/** The server's records, without local edits. */
export type RecordsState = Partial<Record<CollectionName, Shards>>;

function getShardKey(id: string): string {
  return id.slice(0, 2);
}

export function findServerRecord(state: RecordsState, { collection, id }: RecordReference) {
  return state[collection]?.[getShardKey(id)]?.[id];
}

export function listShardRecords(shards: Shards | undefined): SyncedRecord[] {
  return Object.values(shards ?? {}).flatMap((shard) => Object.values(shard));
}

function updateShards(shards: Shards = {}, records: SyncedRecord[], deletedIds: string[]): Shards {
  const copiedShards: Shards = {};
  function getCopiedShard(id: string) {
    const shardKey = getShardKey(id);
    return (copiedShards[shardKey] ??= { ...shards[shardKey] });
  }

  for (const record of records) {
    const id = getRecordId(record);
    getCopiedShard(id)[id] = record;
  }
  for (const id of deletedIds) delete getCopiedShard(id)[id];
  return { ...shards, ...copiedShards };
}

function applyChanges(state: RecordsState, { changes = {}, deletions = [] }: ServerChanges) {
  let nextState = state;
  for (const collection of COLLECTION_NAMES) {
    const records = changes[collection] ?? [];
    const deletedIds = deletions
      .filter((item) => item.collection === collection)
      .map(({ id }) => id);
    if (records.length === 0 && deletedIds.length === 0) continue;
    nextState = {
      ...nextState,
      [collection]: updateShards(state[collection], records, deletedIds),
    };
  }
  return nextState;
}

/** A record that a response delivered while the storage was being read is newer, and stays. */
function addMissingRecords(state: RecordsState, storedRecords: RecordsByCollection) {
  const changes: RecordsByCollection = {};
  for (const collection of COLLECTION_NAMES) {
    changes[collection] = storedRecords[collection]?.filter(
      (record) => !findServerRecord(state, { collection, id: getRecordId(record) }),
    );
  }
  return applyChanges(state, { changes });
}

/** Not a createSlice reducer: Immer's drafts cost more than parsing the records does. */
export function reduceRecords(state: RecordsState = {}, action: UnknownAction): RecordsState {
  if (applyServerChanges.match(action)) return applyChanges(state, action.payload);
  if (addDeferredRecords.match(action)) return addMissingRecords(state, action.payload);
  if (openSession.match(action))
    return applyChanges({}, { changes: action.payload.userData.records });
  return closeSession.match(action) ? {} : state;
}
