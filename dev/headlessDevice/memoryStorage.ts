import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** An AsyncStorage over values. onWrite receives each write's size and may throw to fail it. */
export function createMemoryStorage(
  values: Map<string, string>,
  onWrite: (characterCount: number) => void = () => {},
): AsyncStorage {
  const storage: AsyncStorage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      onWrite(Object.entries(entries).flat().join('').length);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeItem: (key) => storage.removeMany([key]),
    async removeMany(keys) {
      onWrite(keys.join('').length);
      keys.forEach((key) => values.delete(key));
    },
    clear: async () => storage.removeMany(await storage.getAllKeys()),
  };
  return storage;
}
