import { useConfirm } from '../../components/ConfirmationAlert';
import { showToast } from '../../components/ToastBanner';
import { useAppStore } from '../../hooks/useStore';
import {
  deleteRecord,
  selectIsOnline,
  selectRecords,
  selectStudio,
  type RootState,
} from '../../store';
import type { LibraryCollection, LibraryItem } from './librarySearch';

export const ITEM_NOUNS: Record<LibraryCollection, string> = {
  looks: 'look',
  maps: 'map',
  analyses: 'analysis',
  inspirations: 'inspiration',
};

const PHOTO_COLLECTIONS = ['looks', 'analyses', 'inspirations', 'consultations'] as const;

/**
 * Returns the photo that no other record uses. An offline cache may lack another device's look of
 * a face photo, which deleting the photo would delete too, so then the photo is kept.
 */
function findUnsharedPhotoId(state: RootState, { collection, record }: LibraryItem) {
  if (collection === 'maps') return undefined;
  if (collection !== 'inspirations' && !selectIsOnline(state)) return undefined;
  const isShared = PHOTO_COLLECTIONS.some((name) =>
    selectRecords(state, name).some(
      ({ id, photoId }) => photoId === record.photoId && id !== record.id,
    ),
  );
  return isShared ? undefined : record.photoId;
}

/** Returns a function that asks, deletes the item, and resolves to whether it was deleted. */
export function useDeleteLibraryItem(): (item: LibraryItem) => Promise<boolean> {
  const store = useAppStore();
  const confirm = useConfirm();

  return async (item) => {
    const { collection, record } = item;
    const isInShowcase = selectStudio(store.getState())?.showcaseLookIds.includes(record.id);
    const photoId = findUnsharedPhotoId(store.getState(), item);
    const name = 'name' in record && record.name;
    const isConfirmed = await confirm({
      title: name ? `Delete “${name}”?` : `Delete this ${ITEM_NOUNS[collection]}?`,
      message: [
        photoId && 'Its photo is deleted too.',
        isInShowcase && 'It also leaves your studio page.',
        "This can't be undone.",
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    store.dispatch(deleteRecord(collection, record.id));
    // A sync may have delivered another use of the photo while the alert was open.
    if (photoId && findUnsharedPhotoId(store.getState(), item)) {
      store.dispatch(deleteRecord('photos', photoId));
    }
    showToast('Deleted');
    return true;
  };
}
