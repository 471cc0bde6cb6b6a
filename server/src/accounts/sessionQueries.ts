import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryOptionalRow } from '../database/query';
import { generateToken, hashToken } from '../security/tokens';

/** Returns the new session's token. Only its hash is stored. */
export async function insertSession(database: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  await executeStatement(
    database,
    sql`INSERT INTO sessions (token_hash, user_id) VALUES (${hashToken(token)}, ${userId})`,
  );
  return token;
}

export async function selectSessionUserId(
  database: Queryable,
  token: string,
): Promise<string | undefined> {
  const session = await queryOptionalRow<{ userId: string }>(
    database,
    sql`SELECT user_id FROM sessions WHERE token_hash = ${hashToken(token)}`,
  );
  return session?.userId;
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM sessions WHERE token_hash = ${hashToken(token)}`,
  );
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}
