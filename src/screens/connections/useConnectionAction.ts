import { useState } from 'react';
import { showToast } from '../../components/ToastBanner';
import { getErrorMessage } from '../../services/api/errors';

/** Tracks one running action, and shows its failure as a toast. */
export function useConnectionAction() {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>) {
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
