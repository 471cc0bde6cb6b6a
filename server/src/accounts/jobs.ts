import type { JobDefinitions } from '../jobs/jobDefinitions';
import type { Dependencies } from '../types/dependencies';

export function createAccountJobs(_dependencies: Dependencies): JobDefinitions {
  return { tasks: {} };
}

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_password_reset: { email: string };
    }
  }
}
