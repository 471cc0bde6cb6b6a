import { fetchStyleFits } from '../../../services/api/analyses';
import { selectRecord, selectStyles, type RootState } from '../../../store';
import { setStyleFits } from '../../../store/slices/styleFitsSlice';
import type { AppThunk } from '../../../store/types';
import type { Analysis, StyleFit } from '../../../types/api.generated';

/** Changes with each re-ranking, and when the catalogue grows. */
function selectVersionKey(state: RootState, analysis: Analysis): string {
  return `${analysis.updatedAt}:${selectStyles(state).length}`;
}

export function selectStyleFits(state: RootState, analysis: Analysis): StyleFit[] | undefined {
  const entry = state.styleFits.entities[analysis.id];
  return entry?.versionKey === selectVersionKey(state, analysis) ? entry.fits : undefined;
}

/** Downloads and caches every style's fit, unless the analysis changes or goes meanwhile. */
export function loadStyleFits(analysis: Analysis): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { id, updatedAt } = analysis;
    const fits = await fetchStyleFits(api, id);
    if (selectRecord(getState(), 'analyses', id)?.updatedAt !== updatedAt) return;
    const versionKey = selectVersionKey(getState(), analysis);
    dispatch(setStyleFits({ id, versionKey, loadedAt: Date.now(), fits }));
  };
}
