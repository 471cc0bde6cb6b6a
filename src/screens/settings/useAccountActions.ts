import { useConfirm } from '../../components/ConfirmationAlert';
import { showToast } from '../../components/ToastBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector, useIsArtist } from '../../hooks/useStore';
import { selectHasLocalOnlyWork } from '../../store';
import { deleteAccountAndCache, signOutOfAccount } from '../../store/thunks/account';

/** Sign-out and deletion, with their confirmations. */
export function useAccountActions() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isArtist = useIsArtist();
  const hasLocalOnlyWork = useAppSelector(selectHasLocalOnlyWork);
  const signingOut = useAsyncAction();
  const deletion = useAsyncAction();

  async function signOut() {
    const isConfirmed =
      !hasLocalOnlyWork ||
      (await confirm({
        title: 'Sign out with unsent changes?',
        message:
          'Some of your work is only on this phone. It stays here, with your other records, until you sign in again.',
        confirmLabel: 'Sign out',
      }));
    if (!isConfirmed) return;
    await signingOut.runAction(() => dispatch(signOutOfAccount({ wipeData: !hasLocalOnlyWork })));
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
    await deletion.runAction(async () => {
      await dispatch(deleteAccountAndCache());
      showToast('Your account has been deleted');
    });
  }

  return {
    isSigningOut: signingOut.isRunning,
    isDeleting: deletion.isRunning,
    signOut,
    confirmDeletion,
  };
}
