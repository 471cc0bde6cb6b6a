import type { JobDefinitions } from '../jobs/jobDefinitions';
import type { Dependencies } from '../types/dependencies';

export function createStudioJobs(_dependencies: Dependencies): JobDefinitions {
  return { tasks: {} };
}
