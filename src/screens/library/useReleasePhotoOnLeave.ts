import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { addOpenPhoto } from '../../store/slices/openPhotosSlice';
import { releasePhoto } from './photoUsage';

/** Calls releasePhoto when the last screen with photoId in its params closes. */
export function useReleasePhotoOnLeave(photoId: string | undefined): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!photoId) return undefined;
    dispatch(addOpenPhoto({ id: photoId }));
    return () => {
      const isOpen = navigation
        .getState()
        ?.routes.some(({ params }) => params && 'photoId' in params && params.photoId === photoId);
      if (!isOpen) dispatch(releasePhoto(photoId));
    };
  }, [dispatch, navigation, photoId]);
}
