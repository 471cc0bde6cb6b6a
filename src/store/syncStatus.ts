import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './rootReducer';
import { selectEdits, selectIsOnline, selectLostEdits, selectUnsentEditCount } from './selectors';

export type SyncStatus = 'needsAttention' | 'offline' | 'failed' | 'syncing' | 'idle';

export const selectRejectedEdits = createSelector(selectEdits, (edits) =>
  edits.filter(({ status }) => status === 'rejected'),
);

export function selectProblemCount(state: RootState): number {
  return selectRejectedEdits(state).length + selectLostEdits(state).length;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  if (selectProblemCount(state) > 0) return 'needsAttention';
  if (state.sync.hasStorageError) return 'failed';
  if (!selectIsOnline(state)) return 'offline';
  if (state.sync.syncError) return 'failed';
  const isPulling = state.sync.cursor === null || state.sync.pulledChangeCount > 0;
  return isPulling || selectUnsentEditCount(state) > 0 ? 'syncing' : 'idle';
}
