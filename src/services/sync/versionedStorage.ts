import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** JSON values by key. In a write, undefined removes the key. */
export type StorageEntries = Map<string, unknown>;

export type Migration = (entries: StorageEntries) => StorageEntries;

/** The function at index i converts format version i + 1 to i + 2. Append; never edit. */
const MIGRATIONS: Migration[] = [];

const VERSION_KEY = 'formatVersion';
const REMOVED_VALUE = '';
/** SQLite allows 999 parameters in one statement on older Android versions. */
const MAX_KEYS_PER_CALL = 900;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** Writes atomically: one setMany also blanks the removed keys, which are deleted afterwards. */
export async function writeEntries(storage: AsyncStorage, entries: StorageEntries): Promise<void> {
  if (entries.size === 0) return;
  const values: Record<string, string> = {};
  const removedKeys: string[] = [];
  for (const [key, value] of entries) {
    values[key] = value === undefined ? REMOVED_VALUE : JSON.stringify(value);
    if (value === undefined) removedKeys.push(key);
  }
  await storage.setMany(values);
  for (const keys of splitKeys(removedKeys)) await storage.removeMany(keys);
}

/** Reads the entries whose key passes isKeyIncluded. Call migrateStorage first. */
export async function readEntries(
  storage: AsyncStorage,
  isKeyIncluded: (key: string) => boolean = () => true,
): Promise<StorageEntries> {
  const allKeys = await storage.getAllKeys();
  const entries: StorageEntries = new Map();
  for (const keys of splitKeys(
    allKeys.filter((key) => key !== VERSION_KEY && isKeyIncluded(key)),
  )) {
    for (const [key, value] of Object.entries(await storage.getMany(keys))) {
      if (value) entries.set(key, JSON.parse(value));
    }
  }
  return entries;
}

/** Converts the storage to the current format version, in one atomic write. */
export async function migrateStorage(
  storage: AsyncStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const currentVersion = migrations.length + 1;
  const versionText = await storage.getItem(VERSION_KEY);
  if (versionText === null) return writeEntries(storage, new Map([[VERSION_KEY, currentVersion]]));
  const storedVersion = Number(versionText);
  if (storedVersion === currentVersion) return;
  if (storedVersion > currentVersion) {
    throw new Error(`Stored format version ${storedVersion} is newer than ${currentVersion}`);
  }

  const entries = await readEntries(storage);
  const removals = [...entries.keys()].map((key) => [key, undefined] as const);
  const migratedEntries = migrations
    .slice(storedVersion - 1)
    .reduce((result, migrate) => migrate(result), entries);
  await writeEntries(
    storage,
    new Map([...removals, ...migratedEntries, [VERSION_KEY, currentVersion]]),
  );
}
