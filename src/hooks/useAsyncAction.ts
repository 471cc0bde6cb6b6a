import { useState } from 'react';
import { showToast } from '../components/ToastBanner';
import { getErrorMessage } from '../services/api/errors';

/** Tracks one running action, and shows its failure as a toast. */
export function useAsyncAction() {
  const [isRunning, setIsRunning] = useState(false);

  /** Resolves to whether action succeeded. */
  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    setIsRunning(true);
    try {
      await action();
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
