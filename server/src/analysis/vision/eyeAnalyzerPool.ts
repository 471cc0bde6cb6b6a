import type { EyeAnalysis, EyeAnalyzer } from '../../types/eyeAnalyzer';
import { createWorkerPool } from '../../workerPool';
import type { AnalysisTask } from './eyeAnalyzerWorker';

export function createEyeAnalyzerPool(workerCount: number): EyeAnalyzer {
  const pool = createWorkerPool<AnalysisTask | null, EyeAnalysis | null>(
    'analysis/vision/eyeAnalyzerWorker',
    workerCount,
  );
  // Ending a thread while it loads a native module aborts the process.
  const startup = Promise.allSettled(
    Array.from({ length: workerCount }, () => pool.run(null, { name: 'confirmStart' })),
  );
  return {
    analyzePhoto: (filePath, eyeSide) => pool.run({ filePath, eyeSide }),
    close: () => startup.then(() => pool.close()),
  };
}
