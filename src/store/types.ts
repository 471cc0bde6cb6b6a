import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../services/device/DeviceServices';
import type { MediaCache } from '../services/sync/mediaCache';
import type { Mutex } from '../utils/tasks';
import type { Persistence } from './persistence/createPersistence';
import type { RootState } from './rootReducer';

export interface StoreServices {
  api: AxiosInstance;
  mediaCache: MediaCache;
  persistence: Persistence;
  sessionToken: DeviceServices['sessionToken'];
  /** Record writes and pulls take turns, so that an older page cannot overwrite a push's response. */
  runExclusive: Mutex;
  /** Edits are sent one at a time. It is also held during an image upload, unlike runExclusive. */
  runExclusivePush: Mutex;
  runSyncRound(round: () => Promise<void>): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
