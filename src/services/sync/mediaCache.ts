import type { AxiosInstance } from 'axios';
import { createAuthorizationHeaders } from '../api/client';
import { uploadMedia } from '../api/uploads';
import type { MediaFileService } from '../device/DeviceServices';

export type MediaSize = 'full' | 'thumbnail';

interface MediaCacheOptions {
  api: AxiosInstance;
  apiUrl: string;
  mediaFiles: MediaFileService;
  getCredentials(): { userId: string | undefined; token: string | null };
}

export type MediaCache = ReturnType<typeof createMediaCache>;

/** The signed-in user's images as local files, by mediaId. */
export function createMediaCache({ api, apiUrl, mediaFiles, getCredentials }: MediaCacheOptions) {
  const urisByKey = new Map<string, string>();
  const pendingLoadsByKey = new Map<string, Promise<string>>();

  const getKeyPrefix = (mediaId: string) => `${getCredentials().userId}_${mediaId}`;
  const getKey = (mediaId: string, size: MediaSize) => `${getKeyPrefix(mediaId)}_${size}`;

  async function findOrDownloadFile(mediaId: string, size: MediaSize): Promise<string> {
    const key = getKey(mediaId, size);
    const fullSizeKey = getKey(mediaId, 'full');
    const headers = createAuthorizationHeaders(getCredentials().token);
    const uri =
      (await mediaFiles.findFileUri(key)) ??
      // A photo that is not uploaded yet has no thumbnail.
      (await mediaFiles.findFileUri(fullSizeKey)) ??
      (await mediaFiles.downloadFile(key, `${apiUrl}/media/${mediaId}?size=${size}`, headers));
    urisByKey.set(key, uri);
    return uri;
  }

  async function deleteFiles(keyPrefix: string) {
    for (const key of urisByKey.keys()) if (key.startsWith(keyPrefix)) urisByKey.delete(key);
    await mediaFiles.deleteFiles(keyPrefix);
  }

  return {
    getLoadedUri(mediaId: string, size: MediaSize): string | undefined {
      return urisByKey.get(getKey(mediaId, size));
    },

    loadUri(mediaId: string, size: MediaSize): Promise<string> {
      const key = getKey(mediaId, size);
      const load =
        pendingLoadsByKey.get(key) ??
        findOrDownloadFile(mediaId, size).finally(() => pendingLoadsByKey.delete(key));
      pendingLoadsByKey.set(key, load);
      return load;
    },

    async saveImage(mediaId: string, sourceUri: string) {
      const key = getKey(mediaId, 'full');
      urisByKey.set(key, await mediaFiles.saveFile(key, sourceUri));
    },

    /** Does nothing for an image without a local file, which can only have come from the server. */
    async uploadImage(mediaId: string) {
      const key = getKey(mediaId, 'full');
      if (!(await mediaFiles.findFileUri(key))) return;
      const formData = new FormData();
      formData.append('id', mediaId);
      await mediaFiles.appendFile(formData, key);
      await uploadMedia(api, formData);
    },

    deleteImage: (mediaId: string) => deleteFiles(getKeyPrefix(mediaId)),
    deleteUserImages: (userId: string) => deleteFiles(`${userId}_`),
  };
}
