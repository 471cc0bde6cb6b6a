import { useConfirm } from '../../components/ConfirmationAlert';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { waitUntilUploaded } from '../../store';
import type { Studio } from '../../types/api.generated';
import { useSaveStudio } from './useSaveStudio';

export const MAX_SHOWCASE_LOOK_COUNT = 12;

/** Changes the showcase. Each function resolves to whether the change was saved. */
export function useShowcase({ slug, showcaseLookIds }: Studio) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const saveStudio = useSaveStudio();
  const { isRunning, runAction } = useAsyncAction();

  function saveLookIds(lookIds: string[]): Promise<boolean> {
    return runAction(async () => {
      const addedIds = lookIds.filter((id) => !showcaseLookIds.includes(id));
      await Promise.all(addedIds.map((id) => dispatch(waitUntilUploaded('looks', id))));
      await saveStudio({ slug, showcaseLookIds: lookIds });
    });
  }

  async function addLooks(lookIds: string[]): Promise<boolean> {
    const hasConsent = await confirm({
      title: 'Do you have their consent?',
      message:
        'Anyone with your link will see these eyes, without a name. Only publish people who have agreed.',
      confirmLabel: 'Yes, publish',
    });
    return hasConsent && saveLookIds([...showcaseLookIds, ...lookIds]);
  }

  const omitLook = (lookId: string) => showcaseLookIds.filter((id) => id !== lookId);

  return {
    isSaving: isRunning,
    addLooks,
    removeLook: (lookId: string) => saveLookIds(omitLook(lookId)),
    moveLookToFront: (lookId: string) => saveLookIds([lookId, ...omitLook(lookId)]),
  };
}
