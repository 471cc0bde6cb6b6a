import sql from 'sql-template-tag';
import { executeStatement, type Queryable } from '../database/query';

/** A task name of GraphileWorker.Tasks, which each feature's jobs.ts extends. */
type TaskName = keyof GraphileWorker.Tasks;

interface JobOptions {
  maxAttempts?: number;
  runAt?: Date;
  /** A new job replaces a waiting one with the same key, and removeJob removes it. */
  jobKey?: string;
  /** Jobs of one queue run one at a time. */
  queueName?: string;
}

/** Adds a job. Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Name extends TaskName>(
  database: Queryable,
  taskName: Name,
  payload: GraphileWorker.Tasks[Name],
  { maxAttempts, runAt, jobKey, queueName }: JobOptions = {},
): Promise<void> {
  await executeStatement(
    database,
    sql`SELECT graphile_worker.add_job(
          ${taskName}, ${JSON.stringify(payload)}::json,
          max_attempts => ${maxAttempts}, run_at => ${runAt},
          job_key => ${jobKey}, queue_name => ${queueName})`,
  );
}

export async function removeJob(database: Queryable, jobKey: string): Promise<void> {
  await executeStatement(database, sql`SELECT graphile_worker.remove_job(${jobKey})`);
}
