import { useEffect, useState } from 'react';
import { useApi } from '../../../hooks/useServices';
import { useIsOnline } from '../../../hooks/useStore';
import { fetchStyleFits } from '../../../services/api/analyses';
import { getErrorMessage } from '../../../services/api/errors';
import type { Analysis, StyleFit } from '../../../types/api.generated';

interface StyleFitsState {
  fits?: StyleFit[];
  /** Of the latest failed request. Ignore it when fits is present. */
  errorMessage?: string;
  retry(): void;
}

/** Loads every style's fit, and again after a re-ranking, a reconnect or a retry. */
export function useStyleFits(analysis: Analysis | undefined): StyleFitsState {
  const api = useApi();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ versionKey: string; fits: StyleFit[] }>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const analysisId = analysis?.id;
  const versionKey = `${analysisId}:${analysis?.updatedAt}`;

  useEffect(() => {
    if (!analysisId) return undefined;
    let isCurrent = true;
    setErrorMessage(undefined);
    fetchStyleFits(api, analysisId).then(
      (fits) => isCurrent && setResult({ versionKey, fits }),
      (error) => isCurrent && setErrorMessage(getErrorMessage(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, analysisId, versionKey, isOnline, retryCount]);

  return {
    fits: result?.versionKey === versionKey ? result.fits : undefined,
    errorMessage,
    retry: () => setRetryCount(retryCount + 1),
  };
}
