import { useEffect, useState } from 'react';
import { useApi } from '../../../hooks/useServices';
import { useIsOnline } from '../../../hooks/useStore';
import { fetchStyleFits } from '../../../services/api/analyses';
import { getErrorMessage } from '../../../services/api/errors';
import type { Analysis, StyleFit } from '../../../types/api.generated';

interface StyleFitsResult {
  fits?: StyleFit[];
  errorMessage?: string;
}

/** Loads every style's fit, and again after a re-ranking, a reconnect or a retry. */
export function useStyleFits(
  { id, updatedAt }: Analysis,
  isEnabled = true,
): StyleFitsResult & { retry(): void } {
  const api = useApi();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<StyleFitsResult>({});

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    fetchStyleFits(api, id).then(
      (fits) => isCurrent && setResult({ fits }),
      (error) =>
        isCurrent && setResult(({ fits }) => ({ fits, errorMessage: getErrorMessage(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, id, updatedAt, isEnabled, isOnline, retryCount]);

  return { ...result, retry: () => setRetryCount(retryCount + 1) };
}
