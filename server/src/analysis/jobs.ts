import type { Pool } from 'pg';
import { runOwnerTransaction, runTransaction } from '../database/transaction';
import type { JobDefinitions } from '../jobs/jobDefinitions';
import { getMediaFilePath } from '../media/files';
import type { Analysis, EyeSide } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import type { EyeAnalysis } from '../types/eyeAnalyzer';
import { announceAnalysisEnd } from './completion';
import {
  failPendingAnalyses,
  selectAnalysis,
  selectPendingMediaId,
  updateAnalysis,
} from './queries';
import { ANALYSIS_FAULT_MESSAGE, createAnalysisResult, NO_EYE_MESSAGE } from './result';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      analyze_photo: { ownerId: string; analysisId: string; eyeSide?: EyeSide };
      fail_stale_analyses: Record<string, never>;
    }
  }
}

/** An analysis that is still pending at this age has lost its job, for example in a crash. */
const STALE_ANALYSIS_AGE_MS = 3 * 60 * 1000;

type Outcome = { eyeAnalysis: EyeAnalysis } | { error: string };

/** Stores the outcome, unless the analysis was deleted or has already ended. */
async function endAnalysis(
  pool: Pool,
  { id, ownerId }: Pick<Analysis, 'id' | 'ownerId'>,
  outcome: Outcome,
): Promise<void> {
  await runOwnerTransaction(pool, ownerId, async (transaction) => {
    const analysis = await selectAnalysis(transaction, ownerId, id);
    if (analysis?.status !== 'pending') return;
    await updateAnalysis(
      transaction,
      'error' in outcome
        ? { ...analysis, status: 'failed', error: outcome.error }
        : { ...analysis, ...createAnalysisResult(outcome.eyeAnalysis, analysis.answers) },
    );
  });
  announceAnalysisEnd(id);
}

export async function failStaleAnalyses(pool: Pool): Promise<void> {
  const createdBefore = new Date(Date.now() - STALE_ANALYSIS_AGE_MS);
  await runTransaction(pool, (transaction) =>
    failPendingAnalyses(transaction, createdBefore, ANALYSIS_FAULT_MESSAGE),
  );
}

export function createAnalysisJobs(dependencies: Dependencies): JobDefinitions {
  const { config, eyeAnalyzer, logger, pool } = dependencies;
  return {
    tasks: {
      analyze_photo: async ({ ownerId, analysisId: id, eyeSide }) => {
        const mediaId = await selectPendingMediaId(pool, id);
        if (!mediaId) return;
        try {
          const filePath = getMediaFilePath(config, mediaId);
          const eyeAnalysis = await eyeAnalyzer.analyzePhoto(filePath, eyeSide);
          const outcome = eyeAnalysis ? { eyeAnalysis } : { error: NO_EYE_MESSAGE };
          await endAnalysis(pool, { id, ownerId }, outcome);
        } catch (error) {
          logger.error({ err: error, analysisId: id }, 'Analysis failed');
          await endAnalysis(pool, { id, ownerId }, { error: ANALYSIS_FAULT_MESSAGE });
        }
      },
      fail_stale_analyses: () => failStaleAnalyses(pool),
    },
    cronItems: [{ task: 'fail_stale_analyses', match: '* * * * *' }],
  };
}
