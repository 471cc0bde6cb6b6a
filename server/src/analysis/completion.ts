import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Analysis } from '../types/api.generated';

const WAIT_TIMEOUT_MS = 2000;
/** A job that runs in another server process sends no event here. */
const RECHECK_INTERVAL_MS = 250;

/** Emits the id of each analysis that a job of this process has ended. */
const analysisEvents = new EventEmitter().setMaxListeners(0);

export function announceAnalysisEnd(analysisId: string): void {
  analysisEvents.emit(analysisId);
}

/** Returns the analysis as soon as it is no longer pending, or as it is after 2 s. */
export async function waitForAnalysis<Row extends Pick<Analysis, 'status'>>(
  analysisId: string,
  selectRow: () => Promise<Row | undefined>,
): Promise<Row | undefined> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  let onEnd = () => {};
  const endEvent = new Promise<void>((resolve) => {
    onEnd = resolve;
  });
  analysisEvents.once(analysisId, onEnd);
  try {
    let row = await selectRow();
    while (row?.status === 'pending' && Date.now() < deadline) {
      const delayMs = Math.min(RECHECK_INTERVAL_MS, deadline - Date.now());
      await Promise.race([endEvent, setTimeout(delayMs)]);
      row = await selectRow();
    }
    return row;
  } finally {
    analysisEvents.off(analysisId, onEnd);
  }
}
