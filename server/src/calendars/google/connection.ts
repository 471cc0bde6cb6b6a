import { runOwnerTransaction } from '../../database/transaction';
import { decryptText } from '../../security/encryption';
import type { Dependencies } from '../../types/dependencies';
import { replaceBusyBlocks } from '../busyBlockQueries';
import {
  type GoogleConnection,
  markConnectionRevoked,
  selectActiveGoogleConnection,
} from '../connectionQueries';
import { createEventsClient, type EventsClient } from './client';
import { isGrantInvalid } from './errors';

/**
 * Runs callback with the owner's Google calendar, or does nothing without an active connection.
 * An invalid grant marks the connection revoked and clears its busy blocks; other errors propagate.
 */
export async function runWithGoogleCalendar(
  { config, pool }: Dependencies,
  ownerId: string,
  callback: (client: EventsClient, connection: GoogleConnection) => Promise<void>,
): Promise<void> {
  const connection = await selectActiveGoogleConnection(pool, ownerId);
  if (!connection) return;
  const refreshToken = await decryptText(connection.encryptedRefreshToken, config.secretKey);
  try {
    await callback(createEventsClient(config, refreshToken), connection);
  } catch (error) {
    if (!isGrantInvalid(error)) throw error;
    await runOwnerTransaction(pool, ownerId, async (transaction) => {
      await markConnectionRevoked(transaction, connection.id);
      await replaceBusyBlocks(transaction, connection, []);
    });
  }
}
