import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  addDeferredRecords,
  applyServerChanges,
  closeSession,
  openSession,
  type ServerChanges,
} from '../actions';
import { setCatalogue } from './catalogueSlice';

interface SyncState {
  cursor: number | null;
  /** The changes received so far in a pull of several pages, and 0 after its last page. */
  pulledChangeCount: number;
  /** Whether a pull on this phone has ever reached its last page. */
  isFirstSyncComplete: boolean;
  /** False from the session's start until the deferred collections are read from storage. */
  isCacheLoaded: boolean;
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  /** Whether the catalogue and the user were fetched since the session was opened. */
  isReferenceDataFresh: boolean;
  syncError: string | null;
  hasStorageError: boolean;
}

const initialState: SyncState = {
  cursor: null,
  pulledChangeCount: 0,
  isFirstSyncComplete: false,
  isCacheLoaded: false,
  isNetworkConnected: true,
  isServerReachable: true,
  isReferenceDataFresh: false,
  syncError: null,
  hasStorageError: false,
};

function countChanges({ changes = {}, deletions = [] }: ServerChanges): number {
  return Object.values(changes).flat().length + deletions.length;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setNetworkConnected(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isNetworkConnected) state.isServerReachable = true;
      state.isNetworkConnected = isConnected;
    },
    setServerReachable(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable;
    },
    setSyncError(state, { payload: message }: PayloadAction<string | null>) {
      state.syncError = message;
    },
    setStorageError(state, { payload: hasError }: PayloadAction<boolean>) {
      state.hasStorageError = hasError;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(applyServerChanges, (state, { payload }) => {
        state.cursor = payload.cursor ?? state.cursor;
        if (payload.hasMore) state.pulledChangeCount += countChanges(payload);
        if (payload.hasMore === false) {
          state.pulledChangeCount = 0;
          state.isFirstSyncComplete = true;
        }
      })
      .addCase(addDeferredRecords, (state) => {
        state.isCacheLoaded = true;
      })
      .addCase(setCatalogue, (state) => {
        state.isReferenceDataFresh = true;
      })
      .addCase(openSession, (state, { payload }) => {
        state.cursor = payload.userData.cursor;
        state.pulledChangeCount = 0;
        state.isFirstSyncComplete = payload.userData.isFirstSyncComplete;
        state.isCacheLoaded = false;
        state.isReferenceDataFresh = false;
        state.syncError = null;
      })
      .addCase(closeSession, (state) => {
        state.cursor = null;
        state.isFirstSyncComplete = false;
      }),
});

export const { setNetworkConnected, setServerReachable, setSyncError, setStorageError } =
  syncSlice.actions;
