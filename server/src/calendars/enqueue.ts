import type { Queryable } from '../database/query';
import type { Transaction } from '../database/transaction';
import { enqueueJob, enqueueJobs } from '../jobs/enqueue';
import { deleteGoogleConnection, selectActiveGoogleConnection } from './connectionQueries';

/**
 * An owner's writes share a queue, so that they reach Google one at a time. graphile-worker keeps
 * every queue name and scans them all for each job, so there are 256 and none identifies an owner.
 */
function getQueueName(ownerId: string): string {
  return `google:${ownerId.slice(0, 2)}`;
}

/**
 * Brings the appointments' Google events up to date, if the owner is connected. Call it in the
 * transaction that creates, changes, cancels or deletes them.
 */
export async function enqueueCalendarWrites(
  transaction: Queryable,
  ownerId: string,
  appointmentIds: string[],
  priority = 0,
): Promise<void> {
  if (!(await selectActiveGoogleConnection(transaction, ownerId))) return;
  const jobs = appointmentIds.map((appointmentId) => ({
    payload: { ownerId, appointmentId },
    jobKey: `write_google_event:${appointmentId}`,
    queueName: getQueueName(ownerId),
    priority,
  }));
  await enqueueJobs(transaction, 'write_google_event', jobs);
}

export function enqueueGoogleExport(database: Queryable, ownerId: string): Promise<void> {
  return enqueueJob(
    database,
    'export_google_events',
    { ownerId },
    { queueName: getQueueName(ownerId) },
  );
}

/**
 * Removes the owner's Google connection, then deletes our events and revokes the grant. The job
 * carries the token, so the same transaction can go on to delete the account.
 */
export async function enqueueGoogleDisconnect(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const connection = await selectActiveGoogleConnection(transaction, ownerId);
  await deleteGoogleConnection(transaction, ownerId);
  if (!connection) return;
  await enqueueJob(transaction, 'disconnect_google', connection, {
    queueName: getQueueName(ownerId),
  });
}
