import { runOwnerTransaction } from '../../database/transaction';
import { decryptText } from '../../security/encryption';
import type { Dependencies } from '../../types/dependencies';
import { type GoogleConnection, selectActiveGoogleConnection } from '../connectionQueries';
import { enqueueCalendarWrites, enqueueGoogleExport } from '../enqueue';
import {
  clearGoogleEventIds,
  selectExportedAppointment,
  selectFutureAppointmentIds,
  updateGoogleEventId,
} from './appointmentQueries';
import { createEventsClient, createOAuthClient } from './client';
import { runWithGoogleCalendar } from './connection';
import { hasErrorStatus, isGrantInvalid } from './errors';
import { deleteEvent, getEventId, listExportedAppointmentIds, upsertEvent } from './events';

/** Below the default priority, so that a long export does not delay a new booking. */
const EXPORT_PRIORITY = 1;

/** Writes the appointment as it is now, so a repeated or late job never restores an old state. */
export function writeGoogleEvent(
  dependencies: Dependencies,
  ownerId: string,
  appointmentId: string,
): Promise<void> {
  const { pool } = dependencies;
  return runWithGoogleCalendar(dependencies, ownerId, async (client) => {
    const appointment = await selectExportedAppointment(pool, ownerId, appointmentId);
    await (appointment ? upsertEvent(client, appointment) : deleteEvent(client, appointmentId));
    const eventId = appointment ? getEventId(appointmentId) : null;
    await runOwnerTransaction(pool, ownerId, (transaction) =>
      updateGoogleEventId(transaction, { id: appointmentId, ownerId }, eventId),
    );
  });
}

/** Writes the future appointments, and corrects events left from before a revocation. */
export function exportGoogleEvents(dependencies: Dependencies, ownerId: string): Promise<void> {
  const { pool } = dependencies;
  return runWithGoogleCalendar(dependencies, ownerId, async (client) => {
    const appointmentIds = new Set([
      ...(await selectFutureAppointmentIds(pool, ownerId)),
      ...(await listExportedAppointmentIds(client, ownerId)),
    ]);
    await enqueueCalendarWrites(pool, ownerId, [...appointmentIds], EXPORT_PRIORITY);
  });
}

/** Deletes our events with the token of a removed connection, then revokes its grant. */
export async function disconnectGoogle(
  { config, pool }: Dependencies,
  { ownerId, encryptedRefreshToken }: GoogleConnection,
): Promise<void> {
  const refreshToken = await decryptText(encryptedRefreshToken, config.secretKey);
  const client = createEventsClient(config, refreshToken);
  try {
    for (const id of await listExportedAppointmentIds(client, ownerId)) {
      await deleteEvent(client, id);
    }
  } catch (error) {
    if (!isGrantInvalid(error)) throw error;
  }
  await runOwnerTransaction(pool, ownerId, (transaction) =>
    clearGoogleEventIds(transaction, ownerId),
  );

  // A revocation ends all of the account's grants, including that of a newer connection.
  if (await selectActiveGoogleConnection(pool, ownerId)) return enqueueGoogleExport(pool, ownerId);
  try {
    await createOAuthClient(config).revokeToken(refreshToken);
  } catch (error) {
    // The token is already invalid.
    if (!hasErrorStatus(error, 400)) throw error;
  }
}
