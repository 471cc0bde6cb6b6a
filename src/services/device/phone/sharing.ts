import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharingService } from '../DeviceServices';
import { downloadToCache } from './download';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const sharing: SharingService = {
  shareLink: (url, message) => openShareSheet({ url, message }),

  async shareImage(uri) {
    // Android's share provider exposes the cache directory only.
    const path = `${CachesDirectoryPath}/lashline-${Date.now()}.jpg`;
    await copyFile(uri, path);
    await openShareSheet({ url: `file://${path}`, type: 'image/jpeg' });
  },

  async shareDownload(request) {
    await openShareSheet({ url: `file://${await downloadToCache(request)}` });
  },

  copyText: async (text) => Clipboard.setString(text),
};
