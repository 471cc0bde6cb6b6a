import sql, { raw } from 'sql-template-tag';
import { executeStatement, type Queryable, queryOptionalRow } from '../database/query';
import { requireFound } from '../http/HttpError';
import type { Role, User } from '../types/api.generated';

export const USER_COLUMNS = sql`id, email, role, display_name, created_at`;

interface NewPasswordUser {
  email: string;
  passwordHash: string;
  displayName: string;
  role: Role;
}

/** Returns undefined when the address already has an account. */
export function insertPasswordUser(
  database: Queryable,
  { email, passwordHash, displayName, role }: NewPasswordUser,
): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    sql`INSERT INTO users (email, password_hash, display_name, role)
        VALUES (${email}, ${passwordHash}, ${displayName}, ${role})
        ON CONFLICT (email) DO NOTHING
        RETURNING ${USER_COLUMNS}`,
  );
}

/** Throws 404 when the account was deleted after the request was authenticated. */
export async function selectUser(database: Queryable, userId: string): Promise<User> {
  const query = sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`;
  return requireFound(await queryOptionalRow<User>(database, query));
}

export function selectCredentialsByEmail(
  database: Queryable,
  email: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT id, password_hash FROM users WHERE email = ${email}`,
  );
}

export function updateUser(
  database: Queryable,
  userId: string,
  { displayName, role }: { displayName?: string; role?: Role },
): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    sql`UPDATE users
        SET display_name = COALESCE(${displayName}, display_name), role = COALESCE(${role}, role)
        WHERE id = ${userId}
        RETURNING ${USER_COLUMNS}`,
  );
}

export async function updatePasswordHash(
  database: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`,
  );
}

/**
 * The foreign keys to media do not cascade, and PostgreSQL checks them in the middle of a
 * cascade, so the tables that refer to media go first. Appointments go before all others: a row
 * that this transaction has updated is checked again each time one of its links is set to NULL.
 */
const TABLES_DELETED_FIRST = [
  'appointments',
  'consultations',
  'studios',
  'visitor_analyses',
  'photos',
];

export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  // Unlike the owner's usual lock, this one also blocks inserts, such as a visitor's upload.
  await executeStatement(database, sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
  for (const table of TABLES_DELETED_FIRST) {
    await executeStatement(database, sql`DELETE FROM ${raw(table)} WHERE owner_id = ${userId}`);
  }
  await executeStatement(database, sql`DELETE FROM users WHERE id = ${userId}`);
}
