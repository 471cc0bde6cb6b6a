import type { JobDefinitions } from '../jobs/jobDefinitions';
import type { Dependencies } from '../types/dependencies';
import { deleteMediaFiles } from './files';
import { checkMediaExists, deleteMediaIfUnreferenced } from './queries';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      /** Enqueued by a trigger on the media table. */
      delete_media_files: { mediaId: string };
      delete_unreferenced_media: { mediaId: string };
    }
  }
}

export function createMediaJobs({ config, pool }: Dependencies): JobDefinitions {
  return {
    tasks: {
      delete_media_files: async ({ mediaId }) => {
        // A phone can upload the same id again before this job runs.
        if (!(await checkMediaExists(pool, mediaId))) await deleteMediaFiles(config, mediaId);
      },
      delete_unreferenced_media: ({ mediaId }) => deleteMediaIfUnreferenced(pool, mediaId),
    },
  };
}
