import { createEntityAdapter, createSlice, type EntityState } from '@reduxjs/toolkit';
import { COLLECTION_NAMES, getRecordId } from '../../services/sync/collections';
import type { CollectionName } from '../../types/api.generated';
import type { RecordReference, SyncedRecord } from '../../types/records';
import { applyServerChanges, closeSession, openSession, type ServerChanges } from '../actions';

/**
 * A collection is split by the first two characters of the id. An immutable update copies one
 * shard, so its cost does not follow the size of the collection.
 */
export type Shards = Record<string, EntityState<SyncedRecord, string>>;

/** The server's records, without local edits. */
export type RecordsState = Partial<Record<CollectionName, Shards>>;

const recordsAdapter = createEntityAdapter({ selectId: getRecordId });

function getShardKey(id: string): string {
  return id.slice(0, 2);
}

export function findServerRecord(state: RecordsState, { collection, id }: RecordReference) {
  return state[collection]?.[getShardKey(id)]?.entities[id];
}

export function listShardRecords(shards: Shards | undefined): SyncedRecord[] {
  return Object.values(shards ?? {}).flatMap(({ entities }) => Object.values(entities));
}

function setRecords(previousShards: Shards | undefined, records: SyncedRecord[]): Shards {
  const recordsByShardKey = new Map<string, SyncedRecord[]>();
  for (const record of records) {
    const shardKey = getShardKey(getRecordId(record));
    const shardRecords = recordsByShardKey.get(shardKey) ?? [];
    // Immer does not walk into a frozen object, which shortens a cold start and a first sync.
    shardRecords.push(Object.freeze(record));
    recordsByShardKey.set(shardKey, shardRecords);
  }
  const shards = { ...previousShards };
  for (const [shardKey, shardRecords] of recordsByShardKey) {
    const shard = shards[shardKey] ?? recordsAdapter.getInitialState();
    shards[shardKey] = recordsAdapter.setMany(shard, shardRecords);
  }
  return shards;
}

function applyChanges(state: RecordsState, { changes = {}, deletions = [] }: ServerChanges) {
  for (const collection of COLLECTION_NAMES) {
    const records = changes[collection];
    if (records?.length) state[collection] = setRecords(state[collection], records);
  }
  for (const { collection, id } of deletions) {
    const shard = state[collection]?.[getShardKey(id)];
    if (shard) recordsAdapter.removeOne(shard, id);
  }
}

const initialState: RecordsState = {};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(applyServerChanges, (state, { payload }) => applyChanges(state, payload))
      .addCase(openSession, (state, { payload }) =>
        applyChanges(state, { changes: payload.userData.records }),
      )
      .addCase(closeSession, () => initialState),
});
