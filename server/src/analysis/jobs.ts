import type { JobDefinitions } from '../jobs/jobDefinitions';
import type { Dependencies } from '../types/dependencies';

export function createAnalysisJobs(_dependencies: Dependencies): JobDefinitions {
  return { tasks: {} };
}
