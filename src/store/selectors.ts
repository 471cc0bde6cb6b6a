import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getRecordId, getRecordKey } from '../services/sync/collections';
import type { CollectionName } from '../types/api.generated';
import type { ListCollection, RecordMap, RecordReference } from '../types/records';
import type { RootState } from './rootReducer';
import { editsAdapter } from './slices/editsSlice';
import { lostEditsAdapter } from './slices/lostEditsSlice';
import { findServerRecord, listShardRecords } from './slices/recordsReducer';

export const selectEdits = editsAdapter.getSelectors((state: RootState) => state.edits).selectAll;
export const selectLostEdits = lostEditsAdapter.getSelectors(
  (state: RootState) => state.lostEdits,
).selectAll;

export function selectEdit(state: RootState, reference: RecordReference) {
  return state.edits.entities[getRecordKey(reference)];
}

/** Returns a record as the user last left it: the local edit, or else the server's copy. */
export function selectRecord<Collection extends CollectionName>(
  state: RootState,
  collection: Collection,
  id: string | null | undefined,
): RecordMap[Collection] | undefined {
  if (!id) return undefined;
  const edit = selectEdit(state, { collection, id });
  if (edit?.operation === 'delete') return undefined;
  const record = edit?.record ?? findServerRecord(state.records, { collection, id });
  return record as RecordMap[Collection] | undefined;
}

type ListRecord = RecordMap[ListCollection];

export function compareNewestFirst(first: ListRecord, second: ListRecord): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt > second.createdAt ? -1 : 1;
}

function createListSelectors(collection: ListCollection) {
  const selectCollectionEdits = createSelector(
    selectEdits,
    (edits) => edits.filter((edit) => edit.collection === collection),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  const selectUnsorted = createSelector(
    [(state: RootState) => state.records[collection], selectCollectionEdits],
    (shards, edits) => {
      const editedIds = new Set(edits.map(({ id }) => id));
      return [
        ...listShardRecords(shards).filter((record) => !editedIds.has(getRecordId(record))),
        ...edits.flatMap((edit) => (edit.operation === 'put' ? [edit.record] : [])),
      ] as ListRecord[];
    },
  );
  const selectSorted = createSelector(selectUnsorted, (records) =>
    [...records].sort(compareNewestFirst),
  );
  return { selectUnsorted, selectSorted };
}

const listSelectors: Partial<Record<ListCollection, ReturnType<typeof createListSelectors>>> = {};

function getListSelectors(collection: ListCollection) {
  return (listSelectors[collection] ??= createListSelectors(collection));
}

/** Like selectRecords, without the cost of sorting the collection. */
export function selectUnsortedRecords<Collection extends ListCollection>(
  state: RootState,
  collection: Collection,
): readonly RecordMap[Collection][] {
  return getListSelectors(collection).selectUnsorted(state) as RecordMap[Collection][];
}

/** Returns a collection with local edits applied, newest createdAt first. Memoized. */
export function selectRecords<Collection extends ListCollection>(
  state: RootState,
  collection: Collection,
): readonly RecordMap[Collection][] {
  return getListSelectors(collection).selectSorted(state) as RecordMap[Collection][];
}

export const selectUser = (state: RootState) => state.session.user;
export const selectSessionStatus = (state: RootState) => state.session.status;
export const selectStyles = (state: RootState) => state.catalogue.styles;
export const selectTemplates = (state: RootState) => state.catalogue.templates;

export const selectAvailability = (state: RootState) =>
  selectRecord(state, 'availability', state.session.user?.id);

export const selectStudio = (state: RootState) =>
  selectRecord(state, 'studio', state.session.user?.id);

export const selectIsOnline = ({ sync }: RootState) =>
  sync.isNetworkConnected && sync.isServerReachable;

export const selectUnsentEditCount = (state: RootState) =>
  selectEdits(state).filter(({ status }) => status !== 'awaitingPull').length;

/** Whether wiping the phone would lose something that the server does not have. */
export function selectHasLocalOnlyWork(state: RootState): boolean {
  const { stepDrafts, lostEdits } = state;
  return selectUnsentEditCount(state) > 0 || stepDrafts.ids.length > 0 || lostEdits.ids.length > 0;
}

/** True once the store holds every record of the account, as of the last pull. */
export const selectHasAllRecords = ({ sync }: RootState) =>
  sync.isCacheLoaded && sync.isFirstSyncComplete;

/** True while the cache or the first pull is loading, when an empty list is not yet final. */
export function selectIsFirstSyncPending(state: RootState): boolean {
  if (selectHasAllRecords(state) || state.sync.syncError !== null) return false;
  return !state.sync.isCacheLoaded || selectIsOnline(state);
}
