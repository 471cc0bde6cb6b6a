import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryOptionalRow } from '../database/query';
import { generateToken, hashToken } from '../security/tokens';

/** Returns the token of a reset that is valid for one hour. */
export async function insertPasswordReset(database: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  await executeStatement(
    database,
    sql`INSERT INTO password_resets (token_hash, user_id, expires_at)
        VALUES (${hashToken(token)}, ${userId}, now() + interval '1 hour')`,
  );
  return token;
}

function selectResetUserId(token: string) {
  return sql`SELECT user_id FROM password_resets
             WHERE token_hash = ${hashToken(token)} AND expires_at > now()`;
}

export async function checkPasswordResetValid(
  database: Queryable,
  token: string,
): Promise<boolean> {
  return (await executeStatement(database, selectResetUserId(token))) > 0;
}

/** Ends every reset of the token's user, and returns that user's id if the token was valid. */
export async function consumePasswordReset(
  database: Queryable,
  token: string,
): Promise<string | undefined> {
  const reset = await queryOptionalRow<{ userId: string }>(
    database,
    sql`DELETE FROM password_resets WHERE user_id = (${selectResetUserId(token)}) RETURNING user_id`,
  );
  return reset?.userId;
}
