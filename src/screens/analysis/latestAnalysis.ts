import { selectRecords, selectUser, type RootState } from '../../store';
import type { Analysis } from '../../types/api.generated';

/** Returns the newest result that is saved to clientId, or to no client when it is null. */
export function selectLatestAnalysis(
  state: RootState,
  clientId: string | null,
): Analysis | undefined {
  return selectRecords(state, 'analyses').find(
    (analysis) => analysis.status === 'done' && analysis.clientId === clientId,
  );
}

/** As selectLatestAnalysis, but an artist's result without a client can be of anyone, so it is omitted. */
export function selectWearerAnalysis(
  state: RootState,
  clientId: string | null,
): Analysis | undefined {
  if (!clientId && selectUser(state)?.role === 'artist') return undefined;
  return selectLatestAnalysis(state, clientId);
}
