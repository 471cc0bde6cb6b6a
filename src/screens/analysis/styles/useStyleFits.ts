import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../../hooks/useStore';
import { getErrorMessage } from '../../../services/api/errors';
import type { Analysis, StyleFit } from '../../../types/api.generated';
import { loadStyleFits, selectStyleFits } from './styleFits';

interface StyleFitsState {
  fits?: StyleFit[];
  /** Of the latest failed request. Ignore it when fits is present. */
  errorMessage?: string;
  retryLoading(): void;
}

/** Returns every style's fit from the cache. A miss is loaded, and again after a reconnect. */
export function useStyleFits(analysis: Analysis | undefined): StyleFitsState {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const fits = useAppSelector((state) => analysis && selectStyleFits(state, analysis));
  const [retryCount, setRetryCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    if (!analysis || fits) return undefined;
    let isCurrent = true;
    setErrorMessage(undefined);
    dispatch(loadStyleFits(analysis)).catch(
      (error) => isCurrent && setErrorMessage(getErrorMessage(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, analysis, fits, isOnline, retryCount]);

  return { fits, errorMessage, retryLoading: () => setRetryCount(retryCount + 1) };
}
