import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createMemoryStorage } from '../../../dev/headlessDevice/memoryStorage';
import { migrateStorage, type Migration, readEntries, writeEntries } from './versionedStorage';

const renameNoteKey: Migration = (entries) => new Map([['notes', entries.get('note')]]);

async function loadEntries(storage: AsyncStorage, migrations: Migration[]) {
  await migrateStorage(storage, migrations);
  return readEntries(storage);
}

async function createVersionOneStorage() {
  const storage = createMemoryStorage(new Map());
  await loadEntries(storage, []);
  await writeEntries(storage, new Map([['note', 'unsent']]));
  return storage;
}

test('applies a migration once and stores its result', async () => {
  const storage = await createVersionOneStorage();
  await loadEntries(storage, [renameNoteKey]);
  expect(await loadEntries(storage, [renameNoteKey])).toEqual(new Map([['notes', 'unsent']]));
});

test('applies only the migrations after the stored version, in order', async () => {
  const storage = await createVersionOneStorage();
  await loadEntries(storage, [renameNoteKey]);
  const createAppendMigration =
    (suffix: string): Migration =>
    (entries) =>
      new Map([['notes', `${entries.get('notes')}${suffix}`]]);

  const entries = await loadEntries(storage, [
    renameNoteKey,
    createAppendMigration('-3'),
    createAppendMigration('-4'),
  ]);

  expect(entries).toEqual(new Map([['notes', 'unsent-3-4']]));
});

test('repeats a migration whose write failed, from the unchanged entries', async () => {
  const storage = await createVersionOneStorage();
  const fullStorage = { ...storage, setMany: () => Promise.reject(new Error('full')) };
  await expect(loadEntries(fullStorage, [renameNoteKey])).rejects.toThrow('full');
  expect(await loadEntries(storage, [renameNoteKey])).toEqual(new Map([['notes', 'unsent']]));
});

test('refuses a newer format version and leaves the entries in place', async () => {
  const storage = await createVersionOneStorage();
  await loadEntries(storage, [renameNoteKey]);
  await expect(loadEntries(storage, [])).rejects.toThrow('version 2 is newer than 1');
  expect(await storage.getItem('notes')).toBe('"unsent"');
});

test('treats a key as removed when the app stopped before deleting it', async () => {
  const storage = await createVersionOneStorage();
  const interruptedStorage = { ...storage, removeMany: () => Promise.reject(new Error('killed')) };
  const removal = writeEntries(interruptedStorage, new Map([['note', undefined]]));
  await expect(removal).rejects.toThrow('killed');
  expect(await loadEntries(storage, [])).toEqual(new Map());
});

test('reads more keys than one call takes', async () => {
  const storage = await createVersionOneStorage();
  await writeEntries(storage, new Map(Array.from({ length: 2000 }, (_, key) => [`${key}`, key])));
  expect((await loadEntries(storage, [])).size).toBe(2001);
});
