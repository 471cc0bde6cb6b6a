import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryOptionalRow } from '../../database/query';
import { generateToken, hashToken } from '../../security/tokens';
import type { Role, User } from '../../types/api.generated';
import { USER_COLUMNS } from '../userQueries';
import type { AppleIdentity } from './appleClient';

export async function insertNonce(database: Queryable): Promise<string> {
  const nonce = generateToken();
  await executeStatement(
    database,
    sql`INSERT INTO apple_nonces (nonce_hash, expires_at)
        VALUES (${hashToken(nonce)}, now() + interval '10 minutes')`,
  );
  return nonce;
}

/** Returns whether the nonce was valid. It is not valid afterwards. */
export async function consumeNonce(database: Queryable, nonce: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`DELETE FROM apple_nonces WHERE nonce_hash = ${hashToken(nonce)} AND expires_at > now()`,
  );
  return rowCount > 0;
}

export function selectAppleUser(database: Queryable, subject: string): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE apple_subject = ${subject}`,
  );
}

/** Returns undefined when the address already has an account. */
export function insertAppleUser(
  database: Queryable,
  { subject, email }: AppleIdentity,
  displayName: string,
  role: Role,
): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    sql`INSERT INTO users (apple_subject, email, display_name, role)
        VALUES (${subject}, ${email}, ${displayName}, ${role})
        ON CONFLICT DO NOTHING
        RETURNING ${USER_COLUMNS}`,
  );
}

export async function updateAppleRefreshToken(
  database: Queryable,
  userId: string,
  encryptedToken: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET encrypted_apple_refresh_token = ${encryptedToken} WHERE id = ${userId}`,
  );
}

export async function selectAppleRefreshToken(
  database: Queryable,
  userId: string,
): Promise<string | null> {
  const user = await queryOptionalRow<{ encryptedToken: string | null }>(
    database,
    sql`SELECT encrypted_apple_refresh_token AS encrypted_token FROM users WHERE id = ${userId}`,
  );
  return user?.encryptedToken ?? null;
}
