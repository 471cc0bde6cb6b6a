import { deleteUnusedPhoto, selectRecord, selectRecords, type RootState } from '../../store';
import { removeOpenPhoto } from '../../store/slices/openPhotosSlice';
import type { AppThunk } from '../../store/types';

const PHOTO_COLLECTIONS = ['looks', 'analyses', 'inspirations', 'consultations'] as const;

export function countPhotoUses(state: RootState, photoId: string): number {
  return PHOTO_COLLECTIONS.flatMap((collection) =>
    selectRecords(state, collection).filter((record) => record.photoId === photoId),
  ).length;
}

/** Deletes a photo that no record uses, since no screen could show or delete it later. */
export function releasePhoto(photoId: string): AppThunk {
  return (dispatch, getState) => {
    const isStored = selectRecord(getState(), 'photos', photoId) !== undefined;
    if (isStored && countPhotoUses(getState(), photoId) === 0) dispatch(deleteUnusedPhoto(photoId));
    dispatch(removeOpenPhoto(photoId));
  };
}
