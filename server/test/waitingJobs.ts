import sql from 'sql-template-tag';
import { executeStatement, queryRows } from '../src/database/query';
import type { TestServer } from './testServer';

type TaskName = keyof GraphileWorker.Tasks;

/** Lists a task's jobs that have not completed, newest first. */
export function listWaitingJobs({ pool }: TestServer, taskName: TaskName) {
  return queryRows<{ runAt: string }>(
    pool,
    sql`SELECT run_at FROM graphile_worker.jobs WHERE task_identifier = ${taskName}
        ORDER BY id DESC`,
  );
}

/** Makes a task's delayed jobs due, and resolves when the task has none left. */
export async function runWaitingJobs(server: TestServer, taskName: TaskName): Promise<void> {
  while ((await listWaitingJobs(server, taskName)).length > 0) {
    await executeStatement(
      server.pool,
      sql`SELECT pg_notify('jobs:insert', '{"count":1}'), pg_sleep(0.02)
          FROM (SELECT count(*) FROM graphile_worker.reschedule_jobs(
                  ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = ${taskName}),
                  run_at => now())) AS rescheduled`,
    );
  }
}
