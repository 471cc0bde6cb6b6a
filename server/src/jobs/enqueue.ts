import sql from 'sql-template-tag';
import { executeStatement, type Queryable } from '../database/query';

/** A task name of GraphileWorker.Tasks, which each feature's jobs.ts extends. */
type TaskName = keyof GraphileWorker.Tasks;

interface JobOptions {
  maxAttempts?: number;
  runAt?: Date;
  /** A new job replaces a waiting one with the same key, and removeJobs removes it. */
  jobKey?: string;
  /** Jobs of one queue run one at a time. */
  queueName?: string;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
}

/** Adds jobs in one statement. Given a transaction, they exist only if it commits. */
export async function enqueueJobs<Name extends TaskName>(
  database: Queryable,
  taskName: Name,
  jobs: (JobOptions & { payload: GraphileWorker.Tasks[Name] })[],
): Promise<void> {
  await executeStatement(
    database,
    sql`SELECT count(graphile_worker.add_job(
          ${taskName}, payload, max_attempts => "maxAttempts", run_at => "runAt",
          job_key => "jobKey", queue_name => "queueName", priority => priority))
        FROM json_to_recordset(${JSON.stringify(jobs)}) AS job (
          payload json, "maxAttempts" integer, "runAt" timestamptz,
          "jobKey" text, "queueName" text, priority integer)`,
  );
}

export function enqueueJob<Name extends TaskName>(
  database: Queryable,
  taskName: Name,
  payload: GraphileWorker.Tasks[Name],
  options?: JobOptions,
): Promise<void> {
  return enqueueJobs(database, taskName, [{ payload, ...options }]);
}

export async function removeJobs(database: Queryable, jobKeys: string[]): Promise<void> {
  await executeStatement(
    database,
    sql`SELECT count(graphile_worker.remove_job(job_key)) FROM unnest(${jobKeys}::text[]) AS job_key`,
  );
}
