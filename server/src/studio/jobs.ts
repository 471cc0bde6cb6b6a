import { announceAnalysisEnd } from '../analysis/completion';
import { ANALYSIS_FAULT_MESSAGE, NO_EYE_MESSAGE } from '../analysis/result';
import type { JobDefinitions } from '../jobs/jobDefinitions';
import { getMediaFilePath } from '../media/files';
import type { Dependencies } from '../types/dependencies';
import {
  deleteVisitorAnalysis,
  selectVisitorAnalysisById,
  updateVisitorAnalysis,
  type VisitorAnalysisOutcome,
} from './analysis/queries';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      analyze_visitor_photo: { id: string };
      delete_visitor_analysis: { id: string };
    }
  }
}

export function createStudioJobs(dependencies: Dependencies): JobDefinitions {
  const { config, eyeAnalyzer, logger, pool } = dependencies;

  async function analyzeMedia(mediaId: string): Promise<VisitorAnalysisOutcome> {
    try {
      const eyeAnalysis = await eyeAnalyzer.analyzePhoto(getMediaFilePath(config, mediaId));
      if (!eyeAnalysis) return { status: 'failed', error: NO_EYE_MESSAGE, eyeAnalysis };
      return { status: 'done', error: null, eyeAnalysis };
    } catch (error) {
      logger.error({ err: error, mediaId }, 'Visitor analysis failed');
      return { status: 'failed', error: ANALYSIS_FAULT_MESSAGE, eyeAnalysis: null };
    }
  }

  return {
    tasks: {
      analyze_visitor_photo: async ({ id }) => {
        const analysis = await selectVisitorAnalysisById(pool, id);
        if (analysis?.status !== 'pending') return;
        await updateVisitorAnalysis(pool, id, await analyzeMedia(analysis.mediaId));
        announceAnalysisEnd(id);
      },
      delete_visitor_analysis: ({ id }) => deleteVisitorAnalysis(pool, id),
    },
  };
}
