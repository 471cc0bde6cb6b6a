import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from '../components/ConfirmationAlert';

/**
 * Asks before the screen is removed while hasUnsavedChanges is true: by the header, the iOS swipe
 * or Android's back button. Call the returned allowLeaving after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { allowLeaving };
}
