import { UserFacingError } from '../../../services/api/errors';
import type { Analysis } from '../../../types/api.generated';

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 60_000;

/** Fetches a pending analysis every 2 s until it ends or signal aborts. Rejects after 60 s. */
export async function pollAnalysis(
  initialAnalysis: Analysis,
  fetchLatest: () => Promise<Analysis>,
  signal: AbortSignal,
): Promise<Analysis> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  let analysis = initialAnalysis;
  while (analysis.status === 'pending') {
    if (Date.now() >= deadline) throw new UserFacingError('The analysis is taking too long.');
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    if (signal.aborted) break;
    analysis = await fetchLatest();
  }
  return analysis;
}
