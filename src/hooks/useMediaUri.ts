import { useEffect, useState } from 'react';
import type { MediaSize } from '../services/sync/mediaCache';
import { useMediaCache } from './useServices';
import { useIsOnline } from './useStore';

interface MediaUriState {
  /** undefined while loading, after a failure, or without a mediaId. */
  uri: string | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Returns the local file of an image, and downloads it once if the phone lacks it. */
export function useMediaUri(
  mediaId: string | null | undefined,
  size: MediaSize = 'full',
): MediaUriState {
  const mediaCache = useMediaCache();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ loadKey: string; uri?: string }>();
  // A recycled list row, a reconnect or a retry changes loadKey, which voids the last result.
  const loadKey = [mediaId, size, isOnline, retryCount].join();
  const currentResult = result?.loadKey === loadKey ? result : undefined;
  const uri = currentResult?.uri ?? (mediaId ? mediaCache.getLoadedUri(mediaId, size) : undefined);

  useEffect(() => {
    if (!mediaId || uri) return undefined;
    let isCurrent = true;
    mediaCache.loadUri(mediaId, size).then(
      (loadedUri) => isCurrent && setResult({ loadKey, uri: loadedUri }),
      () => isCurrent && setResult({ loadKey }),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaCache, mediaId, size, loadKey, uri]);

  return {
    uri,
    hasFailed: Boolean(currentResult) && !uri,
    retry: () => setRetryCount((count) => count + 1),
  };
}
