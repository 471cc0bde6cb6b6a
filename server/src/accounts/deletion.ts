import type { Pool } from 'pg';
import { cancelAndDeleteAppointments } from '../booking/appointmentDeletion';
import { selectUpcomingAppointments } from '../booking/appointmentQueries';
import { enqueueGoogleDisconnect } from '../calendars/enqueue';
import { runOwnerTransaction } from '../database/transaction';
import { enqueueJob } from '../jobs/enqueue';
import { selectAppleRefreshToken } from './apple/queries';
import { deleteUser } from './userQueries';

/** Every owned row cascades from the user. The jobs carry what they need and run afterwards. */
export function deleteAccountData(pool: Pool, ownerId: string): Promise<void> {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    const appointments = await selectUpcomingAppointments(transaction, ownerId);
    await cancelAndDeleteAppointments(transaction, ownerId, appointments);
    await enqueueGoogleDisconnect(transaction, ownerId);
    const encryptedToken = await selectAppleRefreshToken(transaction, ownerId);
    if (encryptedToken) await enqueueJob(transaction, 'revoke_apple_grant', { encryptedToken });
    await deleteUser(transaction, ownerId);
  });
}
