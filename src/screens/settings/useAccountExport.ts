import { useEffect, useState } from 'react';
import { useConfirm } from '../../components/ConfirmationAlert';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppStore, useAuthorizationHeaders, useIsOnline } from '../../hooks/useStore';
import { ACCOUNT_EXPORT_PATH } from '../../services/api/accounts';
import { OFFLINE_MESSAGE } from '../../services/api/errors';
import { selectUnsentEditCount, synchronizeRecords } from '../../store';

const FAILURE_MESSAGE = "The export didn't finish. Check your connection and try again.";

/** Downloads the export and opens the share sheet. Unmounting, as on sign-out, cancels it. */
export function useAccountExport() {
  const store = useAppStore();
  const confirm = useConfirm();
  const { apiUrl, sharing } = useDeviceServices();
  const headers = useAuthorizationHeaders();
  const isOnline = useIsOnline();
  const [abortController, setAbortController] = useState<AbortController | null>(null);
  const [byteCount, setByteCount] = useState(0);

  useEffect(() => () => abortController?.abort(), [abortController]);

  async function confirmUnsentEdits(): Promise<boolean> {
    if (selectUnsentEditCount(store.getState()) === 0) return true;
    return confirm({
      title: 'Export without unsent changes?',
      message: "Some changes on this phone have not been sent yet, so they won't be in the file.",
      confirmLabel: 'Export',
    });
  }

  async function shareExport(signal: AbortSignal) {
    await store.dispatch(synchronizeRecords());
    if (signal.aborted || !(await confirmUnsentEdits())) return;
    await sharing.shareDownload({
      url: apiUrl + ACCOUNT_EXPORT_PATH,
      headers,
      fileName: 'lashline-export.zip',
      signal,
      onProgress: setByteCount,
    });
  }

  async function startExport() {
    if (!isOnline) return showToast(OFFLINE_MESSAGE, 'danger');
    const controller = new AbortController();
    setByteCount(0);
    setAbortController(controller);
    await shareExport(controller.signal).catch(() => {
      if (!controller.signal.aborted) showToast(FAILURE_MESSAGE, 'danger');
    });
    if (!controller.signal.aborted) setAbortController(null);
  }

  return {
    isRunning: abortController !== null,
    byteCount,
    startExport,
    cancelExport: () => setAbortController(null),
  };
}
