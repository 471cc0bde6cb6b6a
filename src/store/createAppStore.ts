import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { createApiClient } from '../services/api/client';
import type { DeviceServices } from '../services/device/DeviceServices';
import { createMediaCache } from '../services/sync/mediaCache';
import { createCoalescingRunner, createMutex } from '../utils/tasks';
import { createPersistence } from './persistence/createPersistence';
import { rootReducer, type RootState } from './rootReducer';
import { setServerReachable, setStorageError } from './slices/syncSlice';
import { handleUnauthorized } from './thunks/session';
import type { StoreServices } from './types';

export interface AppStoreOptions {
  services: Pick<DeviceServices, 'apiUrl' | 'mediaFiles' | 'sessionToken'>;
  openStorage(databaseName: string): AsyncStorage;
  apiAdapter?: AxiosAdapter;
}

export function createAppStore({ services, openStorage, apiAdapter }: AppStoreOptions) {
  const { apiUrl, mediaFiles, sessionToken } = services;
  const getState = (): RootState => store.getState();

  const api = createApiClient({
    apiUrl,
    adapter: apiAdapter,
    getToken: () => getState().session.token,
    onUnauthorized() {
      void store.dispatch(handleUnauthorized());
    },
    onReachabilityChange(isReachable) {
      store.dispatch(setServerReachable(isReachable));
    },
  });
  const mediaCache = createMediaCache({
    api,
    apiUrl,
    mediaFiles,
    getCredentials: () => ({
      userId: getState().session.user?.id,
      token: getState().session.token,
    }),
  });
  const persistence = createPersistence({ openStorage, mediaCache, getState });
  const storeServices: StoreServices = {
    api,
    mediaCache,
    persistence,
    sessionToken,
    runExclusive: createMutex(),
    runExclusivePush: createMutex(),
    runSyncRound: createCoalescingRunner(),
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: storeServices },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  function reportStorageResult(hasError: boolean) {
    if (getState().sync.hasStorageError !== hasError) store.dispatch(setStorageError(hasError));
  }
  store.subscribe(() => {
    persistence.saveChanges().then(
      () => reportStorageResult(false),
      () => reportStorageResult(true),
    );
  });

  return { store, api, mediaCache, persistence };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
