import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';

/** Downloads to the cache directory and returns the path. Rejects unless the status is 200. */
export async function downloadToCache(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<string> {
  const toFile = `${CachesDirectoryPath}/${fileName}`;
  const { statusCode } = await downloadFile({ fromUrl: url, toFile, headers, cacheable: false })
    .promise;
  if (statusCode !== 200) throw new Error(`${url} answered with status ${statusCode}`);
  return toFile;
}
