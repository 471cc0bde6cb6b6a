import type { MediaFileService } from '../../../src/services/device/DeviceServices';
import { fetchResponse } from './fetchResponse';

const CACHE_NAME = 'lashline-media-files';

/** One object URL per key, so that an image keeps its source between renders. */
const urisByKey = new Map<string, string>();

function getCacheUrl(key: string): string {
  return `${location.origin}/${encodeURIComponent(key)}`;
}

async function readBlob(key: string): Promise<Blob | undefined> {
  const response = await caches.match(getCacheUrl(key), { cacheName: CACHE_NAME });
  return response?.blob();
}

function createFileUri(key: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  urisByKey.set(key, uri);
  return uri;
}

async function storeFile(key: string, url: string, headers?: HeadersInit): Promise<string> {
  const blob = await (await fetchResponse(url, { headers })).blob();
  await (await caches.open(CACHE_NAME)).put(getCacheUrl(key), new Response(blob));
  return createFileUri(key, blob);
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const previewMediaFiles: MediaFileService = {
  saveFile: storeFile,
  downloadFile: storeFile,

  async findFileUri(key) {
    const blob = await readBlob(key);
    return blob ? (urisByKey.get(key) ?? createFileUri(key, blob)) : null;
  },

  async appendFile(formData, key) {
    const blob = await readBlob(key);
    if (!blob) throw new Error(`No media file has the key "${key}"`);
    formData.append('file', blob, 'photo.jpg');
  },

  async deleteFiles(keyPrefix) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) =>
      url.startsWith(getCacheUrl(keyPrefix)),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
