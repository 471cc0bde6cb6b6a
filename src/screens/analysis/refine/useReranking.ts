import { useState } from 'react';
import { showToast } from '../../../components/ToastBanner';
import { useAppDispatch } from '../../../hooks/useStore';
import { type AnalysisChanges, updateAnalysis } from '../../../services/api/analyses';
import { getErrorMessage } from '../../../services/api/errors';
import { writeOnline } from '../../../store';
import type { Analysis } from '../../../types/api.generated';
import { createMutex } from '../../../utils/tasks';

type RankingChanges = Pick<AnalysisChanges, 'answers' | 'eyeShape'>;

/** Sends corrections and answers in order. The returned answers include those on their way. */
export function useReranking(analysis: Analysis) {
  const dispatch = useAppDispatch();
  const [runExclusive] = useState(createMutex);
  const [unsentChanges, setUnsentChanges] = useState<RankingChanges>();

  async function rerankStyles(newChanges: RankingChanges) {
    const changes = { ...unsentChanges, ...newChanges };
    setUnsentChanges(changes);
    try {
      await runExclusive(() =>
        dispatch(writeOnline('analyses', (api) => updateAnalysis(api, analysis.id, changes))),
      );
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    } finally {
      setUnsentChanges((latestChanges) => (latestChanges === changes ? undefined : latestChanges));
    }
  }

  return { answers: unsentChanges?.answers ?? analysis.answers, rerankStyles };
}
