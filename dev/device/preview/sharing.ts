import type { SharingService } from '../../../src/services/device/DeviceServices';
import { fetchResponse } from './fetchResponse';

function downloadUri(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function readBlob(response: Response, onProgress?: (byteCount: number) => void): Promise<Blob> {
  let byteCount = 0;
  const countingStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      onProgress?.(byteCount);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(countingStream)).blob();
}

/** Offers each shared file as a browser download, in place of the share sheet. */
export function addBrowserDownloads(sharing: SharingService): SharingService {
  return {
    ...sharing,
    async shareImage(uri) {
      downloadUri(uri, 'lashline-look.jpg');
      await sharing.shareImage(uri);
    },
    async shareDownload(request) {
      const { url, headers, signal, fileName, onProgress } = request;
      const file = await readBlob(await fetchResponse(url, { headers, signal }), onProgress);
      downloadUri(URL.createObjectURL(file), fileName);
      await sharing.shareDownload(request);
    },
  };
}
