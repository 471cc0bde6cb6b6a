import type { EyeAnalyzer } from '../../types/eyeAnalyzer';

export function createEyeAnalyzerPool(_workerCount: number): EyeAnalyzer {
  return {
    analyzePhoto: () => Promise.reject(new Error('The landmark pipeline is not built yet')),
    close: async () => {},
  };
}
