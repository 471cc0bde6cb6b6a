import type { EyeAnalysis, EyeAnalyzer } from '../../types/eyeAnalyzer';
import { createWorkerPool } from '../../workerPool';
import type { AnalysisTask } from './eyeAnalyzerWorker';

export function createEyeAnalyzerPool(workerCount: number): EyeAnalyzer {
  const pool = createWorkerPool<AnalysisTask, EyeAnalysis | null>(
    'analysis/vision/eyeAnalyzerWorker',
    workerCount,
  );
  return {
    analyzePhoto: (filePath, eyeSide) => pool.run({ filePath, eyeSide }),
    close: () => pool.close(),
  };
}
