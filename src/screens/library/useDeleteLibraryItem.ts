import { useConfirm } from '../../components/ConfirmationAlert';
import { showToast } from '../../components/ToastBanner';
import { useAppStore } from '../../hooks/useStore';
import { deleteRecord, selectStudio } from '../../store';
import type { LibraryCollection, LibraryItem } from './librarySearch';
import { countPhotoUses, releasePhoto } from './photoUsage';

export const ITEM_NOUNS: Record<LibraryCollection, string> = {
  looks: 'look',
  maps: 'map',
  analyses: 'analysis',
  inspirations: 'inspiration',
};

/** Returns a function that asks, deletes the item, and resolves to whether it was deleted. */
export function useDeleteLibraryItem(): (item: LibraryItem) => Promise<boolean> {
  const store = useAppStore();
  const confirm = useConfirm();

  return async (item) => {
    const { collection, record } = item;
    const isInShowcase = selectStudio(store.getState())?.showcaseLookIds.includes(record.id);
    const photoId = 'photoId' in record && record.photoId;
    const isLastPhotoUse = photoId && countPhotoUses(store.getState(), photoId) === 1;
    const name = 'name' in record && record.name;
    const isConfirmed = await confirm({
      title: name ? `Delete “${name}”?` : `Delete this ${ITEM_NOUNS[collection]}?`,
      message: [
        isLastPhotoUse && 'Its photo is deleted too.',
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
    if (photoId) store.dispatch(releasePhoto(photoId));
    showToast('Deleted');
    return true;
  };
}
