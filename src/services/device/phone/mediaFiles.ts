import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { MediaFileService } from '../DeviceServices';
import { downloadToCache } from './download';

/** Not the cache directory: the system may empty that while uploads are still queued. */
const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

const getPath = (key: string) => `${MEDIA_DIRECTORY}/${key}.jpg`;
const getUri = (key: string) => `file://${getPath(key)}`;

/** Photos of clients stay out of iCloud backups. AndroidManifest.xml turns backups off. */
function createMediaDirectory(): Promise<void> {
  return mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export const mediaFiles: MediaFileService = {
  async saveFile(key, sourceUri) {
    await createMediaDirectory();
    await copyFile(sourceUri, getPath(key));
    return getUri(key);
  },

  async downloadFile(key, url, headers) {
    // An interrupted download leaves no partial file under the key.
    const downloadPath = await downloadToCache({ url, headers, fileName: key });
    await createMediaDirectory();
    await moveFile(downloadPath, getPath(key));
    return getUri(key);
  },

  findFileUri: async (key) => ((await exists(getPath(key))) ? getUri(key) : null),

  async appendFile(formData, key) {
    formData.append('file', { uri: getUri(key), name: 'photo.jpg', type: 'image/jpeg' });
  },

  async deleteFiles(keyPrefix) {
    await createMediaDirectory();
    const files = (await readDir(MEDIA_DIRECTORY)).filter(({ name }) => name.startsWith(keyPrefix));
    await Promise.all(files.map(({ path }) => unlink(path)));
  },
};
