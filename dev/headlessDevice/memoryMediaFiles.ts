import type { MediaFileService } from '../../src/services/device/DeviceServices';

/** Keeps each file's source URI in sourceUrisByKey. An upload reads that URI with fetch. */
export function createMemoryMediaFiles(sourceUrisByKey: Map<string, string>): MediaFileService {
  async function saveFile(key: string, sourceUri: string) {
    sourceUrisByKey.set(key, sourceUri);
    return sourceUri;
  }

  return {
    saveFile,
    downloadFile: saveFile,
    findFileUri: async (key) => sourceUrisByKey.get(key) ?? null,
    async appendFile(formData, key) {
      const response = await fetch(sourceUrisByKey.get(key) ?? '');
      formData.append('file', await response.blob());
    },
    async deleteFiles(keyPrefix) {
      for (const key of sourceUrisByKey.keys()) {
        if (key.startsWith(keyPrefix)) sourceUrisByKey.delete(key);
      }
    },
  };
}
