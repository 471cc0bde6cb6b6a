import { useEffect, useState } from 'react';
import { showToast } from '../../../components/ToastBanner';
import { useApi } from '../../../hooks/useServices';
import { useAppStore, useIsOnline, useRecord } from '../../../hooks/useStore';
import { createAnalysis, fetchAnalysis } from '../../../services/api/analyses';
import { getErrorMessage, OFFLINE_MESSAGE } from '../../../services/api/errors';
import {
  deleteRecord,
  receiveRecord,
  type RootState,
  selectRecord,
  selectRecords,
  waitUntilUploaded,
} from '../../../store';
import type { Analysis, ConsultationAnswers, EyeSide } from '../../../types/api.generated';
import { createId } from '../../../utils/createId';
import { selectWearerAnalysis } from '../latestAnalysis';
import { pollAnalysis } from './pollAnalysis';

export interface AnalysisTarget {
  photoId: string;
  analysisId?: string | null;
  eyeSide?: EyeSide;
  /** For a new analysis. Defaults to the answers that the same person gave last time. */
  answers?: ConsultationAnswers;
}

interface AnalysisRun {
  /** Present once it is done. */
  analysis?: Analysis;
  errorMessage?: string;
  retryAnalysis(): void;
  /** Replaces the analysis of a one-eye photo with one that reads it as the eye on eyeSide. */
  changeEyeSide(eyeSide: EyeSide): void;
}

function findPhotoAnalysis(state: RootState, photoId: string): Analysis | undefined {
  return selectRecords(state, 'analyses').find((analysis) => analysis.photoId === photoId);
}

function findPreviousAnswers(state: RootState, photoId: string): ConsultationAnswers | undefined {
  const clientId = selectRecord(state, 'photos', photoId)?.clientId ?? null;
  return selectWearerAnalysis(state, clientId)?.answers;
}

/** Reopens the photo's analysis or starts one. It starts again when the connection returns. */
export function useAnalysisRun(target: AnalysisTarget): AnalysisRun {
  const { photoId, analysisId } = target;
  const api = useApi();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(() => ({
    id: analysisId ?? findPhotoAnalysis(store.getState(), photoId)?.id ?? createId(),
    answers: target.answers ?? findPreviousAnswers(store.getState(), photoId),
    eyeSide: target.eyeSide,
  }));
  const [requestError, setRequestError] = useState<string>();
  const hasPhoto = useRecord('photos', photoId) !== undefined;
  const analysis = useRecord('analyses', attempt.id);
  const isRunning = hasPhoto && (analysis?.status ?? 'pending') === 'pending';

  useEffect(() => {
    if (!isRunning) return undefined;
    const controller = new AbortController();
    const { id, answers, eyeSide } = attempt;

    async function runAnalysis() {
      await store.dispatch(waitUntilUploaded('photos', photoId));
      if (controller.signal.aborted) return;
      const created = await createAnalysis(api, { id, photoId, eyeSide, answers });
      const ended = await pollAnalysis(created, () => fetchAnalysis(api, id), controller.signal);
      store.dispatch(receiveRecord('analyses', ended));
    }

    if (isOnline) setRequestError(undefined);
    runAnalysis().catch((error) => {
      if (!controller.signal.aborted) setRequestError(getErrorMessage(error));
    });
    return () => controller.abort();
  }, [api, attempt, isOnline, isRunning, photoId, store]);

  function retryAnalysis() {
    setRequestError(undefined);
    const hasFailed = analysis?.status === 'failed';
    if (hasFailed) store.dispatch(deleteRecord('analyses', attempt.id));
    // Keeping the id of an unfinished analysis resumes it instead of queueing a second one.
    setAttempt({ ...attempt, id: hasFailed ? createId() : attempt.id });
  }

  function changeEyeSide(eyeSide: EyeSide) {
    if (!isOnline) return showToast(OFFLINE_MESSAGE, 'danger');
    store.dispatch(deleteRecord('analyses', attempt.id));
    setAttempt({ id: createId(), answers: analysis?.answers, eyeSide });
  }

  if (analysis?.status === 'done') return { analysis, retryAnalysis, changeEyeSide };
  return { errorMessage: analysis?.error ?? requestError, retryAnalysis, changeEyeSide };
}
