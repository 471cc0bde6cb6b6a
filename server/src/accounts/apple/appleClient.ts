import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import type { AppleConfig } from '../../config';
import { HttpError } from '../../http/HttpError';
import { hashToken } from '../../security/tokens';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 10_000;

export interface AppleIdentity {
  subject: string;
  /** null unless Apple has verified the address. */
  email: string | null;
}

export function createAppleRefusalError(): HttpError {
  return new HttpError(401, 'apple_refused', "Apple couldn't confirm that. Please try again.");
}

function createAppleUnavailableError(): HttpError {
  return new HttpError(503, 'apple_unavailable', "We can't reach Apple. Please try again soon.");
}

export function createAppleClient({ clientId, teamId, keyId, privateKey, origin }: AppleConfig) {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', origin));

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
    return fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => {
      throw createAppleUnavailableError();
    });
  }

  async function verifyIdentityToken(token: string, nonce: string): Promise<AppleIdentity> {
    const { payload } = await jwtVerify(token, keySet, {
      issuer: APPLE_ISSUER,
      audience: clientId,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
    }).catch((error) => {
      const isTokenError =
        error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout);
      throw isTokenError ? createAppleRefusalError() : createAppleUnavailableError();
    });
    // The phone's library sends Apple the SHA-256 of the nonce.
    if (!payload.sub || payload.nonce !== hashToken(nonce)) throw createAppleRefusalError();

    // email_verified is a boolean or a string.
    const isEmailVerified = String(payload.email_verified) === 'true';
    return {
      subject: payload.sub,
      email: isEmailVerified && payload.email ? String(payload.email).toLowerCase() : null,
    };
  }

  /** Returns the refresh token, which account deletion needs to revoke the grant. */
  async function exchangeAuthorizationCode(code: string): Promise<string> {
    const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
    if (response.status === 400) throw createAppleRefusalError();
    if (!response.ok) throw createAppleUnavailableError();
    const tokens: { refresh_token: string } = await response.json();
    return tokens.refresh_token;
  }

  async function revokeRefreshToken(token: string): Promise<void> {
    const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    if (!response.ok) throw new Error(`Apple's /auth/revoke answered ${response.status}`);
  }

  return { verifyIdentityToken, exchangeAuthorizationCode, revokeRefreshToken };
}
