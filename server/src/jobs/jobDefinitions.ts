import type { CronItem, TaskList } from 'graphile-worker';

/** What a feature's jobs.ts contributes to the job runner. */
export interface JobDefinitions {
  tasks: TaskList;
  cronItems?: CronItem[];
}
