import sql from 'sql-template-tag';
import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/query';

export interface ConnectionStatus {
  id: string;
  provider: 'google' | 'device';
  status: 'connected' | 'revoked';
  lastSyncedAt: string | null;
}

export interface GoogleConnection {
  id: string;
  ownerId: string;
  encryptedRefreshToken: string;
}

export function selectConnectionStatuses(
  database: Queryable,
  ownerId: string,
): Promise<ConnectionStatus[]> {
  return queryRows(
    database,
    sql`SELECT id, provider, status, last_synced_at FROM calendar_connections
        WHERE owner_id = ${ownerId} ORDER BY last_synced_at DESC`,
  );
}

/**
 * Whether appointments reach one of the owner's calendars without a mail attachment. A phone that
 * has not synced for a week may be signed out or replaced, so it does not count.
 */
export async function checkCalendarConnected(
  database: Queryable,
  ownerId: string,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    database,
    sql`SELECT EXISTS (
          SELECT FROM calendar_connections
          WHERE owner_id = ${ownerId} AND status = 'connected'
            AND (provider = 'google' OR last_synced_at > now() - interval '7 days'))`,
  );
  return exists;
}

export function selectActiveGoogleConnection(
  database: Queryable,
  ownerId: string,
): Promise<GoogleConnection | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT id, owner_id, encrypted_refresh_token FROM calendar_connections
        WHERE owner_id = ${ownerId} AND provider = 'google' AND status = 'connected'`,
  );
}

export function selectActiveGoogleOwners(database: Queryable): Promise<{ ownerId: string }[]> {
  return queryRows(
    database,
    sql`SELECT owner_id FROM calendar_connections
        WHERE provider = 'google' AND status = 'connected'`,
  );
}

export function insertGoogleConnection(
  database: Queryable,
  ownerId: string,
  encryptedRefreshToken: string,
): Promise<GoogleConnection> {
  return queryRow(
    database,
    sql`INSERT INTO calendar_connections (owner_id, provider, status, encrypted_refresh_token)
        VALUES (${ownerId}, 'google', 'connected', ${encryptedRefreshToken})
        RETURNING id, owner_id, encrypted_refresh_token`,
  );
}

export async function deleteGoogleConnection(database: Queryable, ownerId: string): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM calendar_connections WHERE owner_id = ${ownerId} AND provider = 'google'`,
  );
}

export async function markConnectionRevoked(database: Queryable, id: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE calendar_connections SET status = 'revoked', encrypted_refresh_token = NULL
        WHERE id = ${id}`,
  );
}

/** Returns false when the connection has ended or a read that started later is already stored. */
export async function advanceLastSyncedAt(
  database: Queryable,
  id: string,
  readStartedAt: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`UPDATE calendar_connections SET last_synced_at = ${readStartedAt}
        WHERE id = ${id} AND status = 'connected'
          AND (last_synced_at IS NULL OR last_synced_at <= ${readStartedAt})`,
  );
  return rowCount > 0;
}

/** Returns undefined when the id belongs to another owner or provider. */
export function upsertDeviceConnection(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`INSERT INTO calendar_connections AS stored (id, owner_id, provider, status, last_synced_at)
        VALUES (${id}, ${ownerId}, 'device', 'connected', now())
        ON CONFLICT (id) DO UPDATE SET last_synced_at = now()
          WHERE stored.owner_id = ${ownerId} AND stored.provider = 'device'
        RETURNING id`,
  );
}

export function deleteDeviceConnection(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`DELETE FROM calendar_connections
        WHERE id = ${id} AND owner_id = ${ownerId} AND provider = 'device' RETURNING id`,
  );
}
