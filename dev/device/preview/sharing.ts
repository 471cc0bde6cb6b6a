import type { SharingService } from '../../../src/services/device/DeviceServices';
import { fetchResponse } from './fetchResponse';

function downloadUri(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Offers each shared file as a browser download, in place of the share sheet. */
export function addBrowserDownloads(sharing: SharingService): SharingService {
  return {
    ...sharing,
    async shareImage(uri) {
      downloadUri(uri, 'lashline-look.jpg');
      await sharing.shareImage(uri);
    },
    async shareDownload(url, headers, fileName) {
      const response = await fetchResponse(url, { headers });
      downloadUri(URL.createObjectURL(await response.blob()), fileName);
      await sharing.shareDownload(url, headers, fileName);
    },
  };
}
