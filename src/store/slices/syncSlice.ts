import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addDeferredRecords, applyServerChanges, closeSession, openSession } from '../actions';
import { setCatalogue } from './catalogueSlice';

interface SyncState {
  cursor: number | null;
  hasMorePages: boolean;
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
  hasMorePages: false,
  isFirstSyncComplete: false,
  isCacheLoaded: false,
  isNetworkConnected: true,
  isServerReachable: true,
  isReferenceDataFresh: false,
  syncError: null,
  hasStorageError: false,
};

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
        state.hasMorePages = payload.hasMore ?? state.hasMorePages;
        if (payload.hasMore === false) state.isFirstSyncComplete = true;
      })
      .addCase(addDeferredRecords, (state) => {
        state.isCacheLoaded = true;
      })
      .addCase(setCatalogue, (state) => {
        state.isReferenceDataFresh = true;
      })
      .addCase(openSession, (state, { payload }) => {
        state.cursor = payload.userData.cursor;
        state.hasMorePages = false;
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
