import type { AxiosAdapter } from 'axios';
import { createAppStore } from '../../src/store/createAppStore';
import { selectRecords } from '../../src/store/selectors';
import { setNetworkConnected } from '../../src/store/slices/syncSlice';
import { restoreSession, startSession } from '../../src/store/thunks/session';
import { synchronizeRecords } from '../../src/store/thunks/sync';
import type { Session } from '../../src/types/api.generated';
import type { ListCollection } from '../../src/types/records';
import { createMemoryMediaFiles } from './memoryMediaFiles';
import { createMemoryStorage } from './memoryStorage';

interface HeadlessDeviceOptions {
  apiUrl: string;
  apiAdapter?: AxiosAdapter;
}

/** The app's store, queue and persistence without screens. It is online only in synchronize. */
export class HeadlessDevice {
  databases = new Map<string, Map<string, string>>();
  files = new Map<string, string>();
  writtenCharacterCount = 0;
  isStorageFull = false;
  private token: string | null = null;
  private readonly options: HeadlessDeviceOptions;
  private app: ReturnType<typeof createAppStore>;

  constructor(options: HeadlessDeviceOptions) {
    this.options = options;
    this.app = this.createApp();
  }

  get dispatch() {
    return this.app.store.dispatch;
  }

  get state() {
    return this.app.store.getState();
  }

  listRecords<Collection extends ListCollection>(collection: Collection) {
    return selectRecords(this.state, collection);
  }

  async signIn(session: Session) {
    await this.dispatch(startSession(session));
    await this.waitUntilLoaded();
    await this.waitUntilSaved();
  }

  /** Runs one push and pull, and resolves once the result is in storage. */
  async synchronize() {
    const { dispatch } = this;
    dispatch(setNetworkConnected(true));
    const round = dispatch(synchronizeRecords());
    await round.finally(() => dispatch(setNetworkConnected(false)));
    await this.waitUntilSaved();
  }

  waitUntilSaved() {
    return this.app.persistence.saveChanges();
  }

  /** Without a connection, a sync round only loads the cache. */
  waitUntilLoaded() {
    return this.dispatch(synchronizeRecords());
  }

  async restart() {
    this.kill();
    await this.launch();
    await this.waitUntilLoaded();
  }

  /** Continues with a copy of the storage, which the previous process cannot write to. */
  kill() {
    this.databases = new Map([...this.databases].map(([name, values]) => [name, new Map(values)]));
    this.files = new Map(this.files);
    this.app = this.createApp();
  }

  /** Resolves when the app would show its first screen. */
  launch() {
    return this.dispatch(restoreSession());
  }

  private createApp() {
    const { databases } = this;
    const app = createAppStore({
      apiAdapter: this.options.apiAdapter,
      services: {
        apiUrl: this.options.apiUrl,
        mediaFiles: createMemoryMediaFiles(this.files),
        sessionToken: {
          load: async () => this.token,
          save: async (token) => this.setToken(token),
          clear: async () => this.setToken(null),
        },
      },
      openStorage: (name) => {
        const values = databases.get(name) ?? new Map<string, string>();
        databases.set(name, values);
        return createMemoryStorage(values, (characterCount) => {
          if (this.isStorageFull) throw new Error('The storage is full');
          this.writtenCharacterCount += characterCount;
        });
      },
    });
    app.store.dispatch(setNetworkConnected(false));
    return app;
  }

  private setToken(token: string | null) {
    this.token = token;
  }
}
