import { useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { releasePhoto } from './photoUsage';

/**
 * Calls releasePhoto for the photos that were open when the app was killed. Use it on the first
 * screen of a session, which mounts before any photo can be opened.
 */
export function useReleaseAbandonedPhotos(): void {
  const store = useAppStore();
  const [photoIds] = useState(() => store.getState().openPhotos.ids);
  // Until then, a photo's looks and analyses are missing from the store.
  const isCacheLoaded = useAppSelector(({ sync }) => sync.isCacheLoaded);

  useEffect(() => {
    if (isCacheLoaded) photoIds.forEach((photoId) => store.dispatch(releasePhoto(photoId)));
  }, [isCacheLoaded, photoIds, store]);
}
