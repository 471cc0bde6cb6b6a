import {
  CachesDirectoryPath,
  downloadFile,
  type DownloadResultT,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import type { DownloadRequest } from '../DeviceServices';

/** The longest wait for the connection, and for each further byte. */
const TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 250;

/** Downloads to the cache directory and returns the path. Rejects unless the status is 200. */
export async function downloadToCache(request: DownloadRequest): Promise<string> {
  const { url, headers, fileName, signal, onProgress } = request;
  const toFile = `${CachesDirectoryPath}/${fileName}`;
  const { statusCode } = await new Promise<DownloadResultT>((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      // When iOS can resume an interrupted download, it calls this and leaves promise pending.
      resumable: () => reject(new Error(`The download of ${url} was interrupted`)),
    });
    const stopJob = () => stopDownload(jobId);
    signal?.addEventListener('abort', stopJob);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', stopJob));
  });
  if (statusCode !== 200) throw new Error(`${url} answered with status ${statusCode}`);
  return toFile;
}
