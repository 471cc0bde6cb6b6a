import { CodeChallengeMethod } from 'google-auth-library';
import sql from 'sql-template-tag';
import { executeStatement, queryOptionalRow } from '../../database/query';
import { runOwnerTransaction } from '../../database/transaction';
import { HttpError } from '../../http/HttpError';
import { encryptText } from '../../security/encryption';
import { generateToken, hashToken } from '../../security/tokens';
import type { Dependencies } from '../../types/dependencies';
import { insertGoogleConnection } from '../connectionQueries';
import { enqueueGoogleDisconnect, enqueueGoogleExport } from '../enqueue';
import { CALENDAR_SCOPE, createOAuthClient } from './client';
import { isGrantInvalid, throwGoogleUnavailable } from './errors';

function createExpiredError(): HttpError {
  return new HttpError(
    400,
    'authorization_expired',
    'That Google sign-in has expired. Please connect again.',
  );
}

/**
 * Returns the URL of Google's consent page. The code comes back through a lashline:// link, which
 * another app could receive; PKCE makes it useless without this owner's verifier.
 */
export async function startAuthorization(
  { config, pool }: Dependencies,
  ownerId: string,
): Promise<string> {
  const oauthClient = createOAuthClient(config);
  const state = generateToken();
  const { codeVerifier, codeChallenge } = await oauthClient.generateCodeVerifierAsync();
  await executeStatement(
    pool,
    sql`INSERT INTO google_authorizations (owner_id, state_hash, code_verifier, expires_at)
        VALUES (${ownerId}, ${hashToken(state)}, ${codeVerifier}, now() + interval '15 minutes')
        ON CONFLICT (owner_id) DO UPDATE
        SET (state_hash, code_verifier, expires_at) =
            (excluded.state_hash, excluded.code_verifier, excluded.expires_at)`,
  );
  return oauthClient.generateAuthUrl({
    scope: CALENDAR_SCOPE,
    access_type: 'offline',
    // Without forced consent, Google returns a refresh token on the first grant only.
    prompt: 'consent',
    state,
    code_challenge: codeChallenge,
    code_challenge_method: CodeChallengeMethod.S256,
  });
}

/** Exchanges the code and replaces the owner's Google connection. A state is accepted once. */
export async function completeAuthorization(
  { config, pool }: Dependencies,
  ownerId: string,
  { code, state }: { code: string; state: string },
): Promise<void> {
  const authorization = await queryOptionalRow<{ codeVerifier: string }>(
    pool,
    sql`DELETE FROM google_authorizations
        WHERE owner_id = ${ownerId} AND state_hash = ${hashToken(state)} AND expires_at > now()
        RETURNING code_verifier`,
  );
  if (!authorization) throw createExpiredError();

  const { tokens } = await createOAuthClient(config)
    .getToken({ code, codeVerifier: authorization.codeVerifier })
    .catch((error) => {
      if (isGrantInvalid(error)) throw createExpiredError();
      return throwGoogleUnavailable(error);
    });
  if (!tokens.refresh_token || !tokens.scope?.split(' ').includes(CALENDAR_SCOPE)) {
    throw new HttpError(
      400,
      'scope_missing',
      'Lashline needs access to your calendar events. Connect again and tick that box.',
    );
  }

  const encryptedRefreshToken = await encryptText(tokens.refresh_token, config.secretKey);
  await runOwnerTransaction(pool, ownerId, async (transaction) => {
    await enqueueGoogleDisconnect(transaction, ownerId);
    await insertGoogleConnection(transaction, ownerId, encryptedRefreshToken);
    await enqueueGoogleExport(transaction, ownerId);
  });
}
