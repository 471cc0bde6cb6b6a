import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Dispatch } from '@reduxjs/toolkit';
import type { Catalogue } from '../../services/api/records';
import type { MediaCache } from '../../services/sync/mediaCache';
import {
  migrateStorage,
  readEntries,
  type StorageEntries,
  writeEntries,
} from '../../services/sync/versionedStorage';
import type { User } from '../../types/api.generated';
import { createCoalescingRunner, createMutex } from '../../utils/tasks';
import { addDeferredRecords } from '../actions';
import { rootReducer, type RootState } from '../rootReducer';
import { listReleasedMediaIds } from './releasedMedia';
import { isDeferredKey, listEntryChanges, parseUserData } from './userEntries';

interface PersistenceOptions {
  openStorage(databaseName: string): AsyncStorage;
  mediaCache: MediaCache;
  getState(): RootState;
}

interface AppData {
  user?: User;
  catalogue?: Catalogue;
  isDeletionRequested?: boolean;
}

export type Persistence = ReturnType<typeof createPersistence>;

/** Mirrors the store to one database for the app and one for each user, a key per record. */
export function createPersistence({ openStorage, mediaCache, getState }: PersistenceOptions) {
  const appStorage = openStorage('lashline');
  const openUserStorage = (userId: string) => openStorage(`lashline-${userId}`);
  const runCoalesced = createCoalescingRunner();
  /** Guards userMirror.savedState, which a write replaces when it ends. */
  const runExclusive = createMutex();
  let savedAppEntries: StorageEntries = new Map();
  let userMirror: { storage: AsyncStorage; savedState: RootState; state: RootState } | undefined;

  async function saveAppChanges() {
    const { session, catalogue } = getState();
    if (session.status === 'restoring') return;
    const appData: AppData = {
      user: session.user ?? undefined,
      catalogue,
      isDeletionRequested: session.deletionStatus === 'none' ? undefined : true,
    };
    const entries = new Map(Object.entries(appData));
    const changes = [...entries].filter(([key, value]) => savedAppEntries.get(key) !== value);
    await writeEntries(appStorage, new Map(changes));
    savedAppEntries = entries;
  }

  async function saveUserChanges() {
    const mirror = userMirror;
    if (!mirror) return;
    const { storage, savedState, state } = mirror;
    const changes = listEntryChanges(savedState, state);
    const entries: StorageEntries = new Map(changes.map(({ key, value }) => [key, value]));
    for (const key of ['cursor', 'isFirstSyncComplete'] as const) {
      if (state.sync[key] !== savedState.sync[key]) entries.set(key, state.sync[key]);
    }
    await writeEntries(storage, entries);
    mirror.savedState = state;
    await Promise.all(listReleasedMediaIds(changes, mirror.state).map(mediaCache.deleteImage));
  }

  return {
    async loadAppData() {
      await migrateStorage(appStorage);
      savedAppEntries = await readEntries(appStorage);
      return Object.fromEntries(savedAppEntries) as AppData;
    },

    /** Reads everything except the deferred collections. */
    async loadUserData(userId: string) {
      const storage = openUserStorage(userId);
      await migrateStorage(storage);
      return parseUserData(await readEntries(storage, (key) => !isDeferredKey(key)));
    },

    /** Adds the attached user's deferred collections to the store, without writing them back. */
    async loadDeferredRecords(dispatch: Dispatch) {
      const mirror = userMirror;
      if (!mirror) return;
      const { records } = parseUserData(await readEntries(mirror.storage, isDeferredKey));
      await runExclusive(async () => {
        if (mirror !== userMirror || getState().session.status !== 'signedIn') return;
        const action = dispatch(addDeferredRecords(records));
        mirror.savedState = rootReducer(mirror.savedState, action);
      });
    },

    /** Treats the current state as what the storage of userId holds. */
    attachUser(userId: string) {
      userMirror = { storage: openUserStorage(userId), savedState: getState(), state: getState() };
    },

    /** Writes what changed since the last successful write. */
    saveChanges(): Promise<void> {
      const state = getState();
      // After the session has ended, the mirror keeps that user's last state until it is written.
      if (userMirror && userMirror.state.session.token === state.session.token) {
        userMirror.state = state;
      }
      return runCoalesced(async () => {
        await runExclusive(saveUserChanges);
        await saveAppChanges();
      });
    },

    detachUser() {
      userMirror = undefined;
    },

    async deleteUserData(userId: string) {
      await openUserStorage(userId).clear();
      await mediaCache.deleteUserImages(userId);
    },
  };
}
