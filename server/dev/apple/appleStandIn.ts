import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { APPLE_ISSUER } from '../../src/accounts/apple/appleClient';
import type { AppleConfig } from '../../src/config';
import { hashToken } from '../../src/security/tokens';

const CLIENT_ID = 'com.lashline.app';
const TEAM_ID = 'TEAM123456';

/** Apple's key, token and revocation endpoints on a loopback port. */
export async function startAppleStandIn() {
  const identityKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const publicKey = { ...(await exportJWK(identityKeys.publicKey)), kid: 'key-1', alg: 'RS256' };
  const unusedCodes = new Set<string>();
  const activeRefreshTokens = new Set<string>();

  const verifyClientSecret: RequestHandler = (request, response, next) =>
    jwtVerify(request.body.client_secret, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: request.body.client_id,
      audience: APPLE_ISSUER,
    }).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );

  const server = express()
    .use(express.urlencoded())
    .get('/auth/keys', (_request, response) => {
      response.json({ keys: [publicKey] });
    })
    .post('/auth/token', verifyClientSecret, (request, response) => {
      if (!unusedCodes.delete(request.body.code)) {
        response.status(400).json({ error: 'invalid_grant' });
        return;
      }
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      response.json({ refresh_token: refreshToken });
    })
    .post('/auth/revoke', verifyClientSecret, (request, response) => {
      activeRefreshTokens.delete(request.body.token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  /** Returns what Apple's sheet returns on the phone. claims override those of the token. */
  async function createCredential(nonce: string, claims: JWTPayload = {}) {
    const authorizationCode = randomUUID();
    unusedCodes.add(authorizationCode);
    const identityToken = await new SignJWT({
      iss: APPLE_ISSUER,
      aud: CLIENT_ID,
      exp: Math.floor(Date.now() / 1000) + 600,
      sub: randomUUID(),
      email: `${randomUUID()}@privaterelay.example`,
      email_verified: 'true',
      nonce: hashToken(nonce),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: publicKey.kid })
      .sign(identityKeys.privateKey);
    return { identityToken, authorizationCode };
  }

  const config: AppleConfig = {
    clientId: CLIENT_ID,
    teamId: TEAM_ID,
    keyId: 'KEY1234567',
    privateKey: await exportPKCS8(clientKeys.privateKey),
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
  return { config, activeRefreshTokens, createCredential, close: () => server.close() };
}
