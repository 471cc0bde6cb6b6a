import { useState } from 'react';
import { useConfirm } from '../../components/ConfirmationAlert';
import { showToast } from '../../components/ToastBanner';
import { useApi, useDeviceServices } from '../../hooks/useServices';
import {
  useAppDispatch,
  useAppSelector,
  useAuthorizationHeaders,
  useIsArtist,
  useIsOnline,
} from '../../hooks/useStore';
import { ACCOUNT_EXPORT_PATH, deleteAccount, logOut } from '../../services/api/accounts';
import { getErrorMessage, OFFLINE_MESSAGE, UserFacingError } from '../../services/api/errors';
import { endSession, selectUnsentEditCount, synchronize } from '../../store';

export type AccountAction = 'export' | 'signOut' | 'delete';

/** Export, sign-out and deletion, with their confirmations. One runs at a time. */
export function useAccountActions() {
  const api = useApi();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { apiUrl, sharing } = useDeviceServices();
  const headers = useAuthorizationHeaders();
  const isOnline = useIsOnline();
  const isArtist = useIsArtist();
  const unsentEditCount = useAppSelector(selectUnsentEditCount);
  const [runningAction, setRunningAction] = useState<AccountAction | null>(null);

  async function runAction(action: AccountAction, perform: () => Promise<void>) {
    setRunningAction(action);
    try {
      await perform();
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    } finally {
      setRunningAction(null);
    }
  }

  function exportData() {
    return runAction('export', async () => {
      if (!isOnline) throw new UserFacingError(OFFLINE_MESSAGE);
      await dispatch(synchronize());
      await sharing.shareDownload(apiUrl + ACCOUNT_EXPORT_PATH, headers, 'lashline-export.zip');
    });
  }

  async function signOut() {
    const hasUnsentEdits = unsentEditCount > 0;
    const isConfirmed =
      !hasUnsentEdits ||
      (await confirm({
        title: 'Sign out with unsent changes?',
        message:
          'Some changes have not been sent yet. They stay on this phone and are sent when you sign in here again.',
        confirmLabel: 'Sign out',
      }));
    if (!isConfirmed) return;
    await runAction('signOut', async () => {
      // Signing out must work offline, when the server cannot be told.
      await Promise.allSettled([logOut(api)]);
      await dispatch(endSession({ wipeData: !hasUnsentEdits }));
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: isArtist
        ? 'Your photos, looks, maps, clients and studio page are deleted for good. Future appointments are cancelled, and your clients are told by e-mail.'
        : 'Your photos, looks, maps and everything else in your account are deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction('delete', async () => {
      await deleteAccount(api);
      await dispatch(endSession({ wipeData: true }));
      showToast('Your account has been deleted');
    });
  }

  return { runningAction, exportData, signOut, confirmDeletion };
}
