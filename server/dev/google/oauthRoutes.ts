import { createHash, randomUUID } from 'node:crypto';
import express, { type Request, Router } from 'express';
import type { GoogleConfig } from '../../src/config';
import type { Accounts, AccountState } from './accounts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;

interface Consent {
  account: AccountState;
  parameters: URLSearchParams;
}

function readParameters(request: Request): URLSearchParams {
  return new URL(request.url, 'http://127.0.0.1').searchParams;
}

function issueToken(account: AccountState): string {
  const token = randomUUID();
  account.tokens.push(token);
  return token;
}

function issueAccessToken(account: AccountState) {
  return {
    access_token: issueToken(account),
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    token_type: 'Bearer',
  };
}

export function createOAuthRouter(accounts: Accounts, client: GoogleConfig): Router {
  const consentsByCode = new Map<string, Consent>();

  function exchangeCode({ code = '', code_verifier = '', redirect_uri }: Record<string, string>) {
    const consent = consentsByCode.get(code);
    consentsByCode.delete(code);
    if (!consent) return undefined;
    const { account, parameters } = consent;
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    if (challenge !== parameters.get('code_challenge')) return undefined;
    if (redirect_uri !== parameters.get('redirect_uri')) return undefined;
    const isOffline =
      parameters.get('access_type') === 'offline' && parameters.get('prompt') === 'consent';
    return {
      ...issueAccessToken(account),
      refresh_token: isOffline ? issueToken(account) : undefined,
      scope: parameters.get('scope'),
    };
  }

  function refreshAccessToken({ refresh_token = '' }: Record<string, string>) {
    const account = accounts.findByToken(refresh_token);
    return account && issueAccessToken(account);
  }

  return (
    Router()
      // The consent page. Without login_hint, each consent is for a new, empty account.
      .get('/o/oauth2/v2/auth', (request, response) => {
        const parameters = readParameters(request);
        const code = randomUUID();
        const account = accounts.getOrCreate(parameters.get('login_hint') ?? randomUUID());
        consentsByCode.set(code, { account, parameters });
        const redirectUri = encodeURI(parameters.get('redirect_uri') ?? '');
        const state = parameters.get('state') ?? '';
        const createLink = (result: Record<string, string>) =>
          `${redirectUri}?${new URLSearchParams({ ...result, state })}`;
        response.send(`<!doctype html>
          <meta name="viewport" content="width=device-width">
          <main>
            <h1>Google stand-in</h1>
            <a href="${createLink({ code })}">Allow</a>
            <a href="${createLink({ error: 'access_denied' })}">Cancel</a>
          </main>`);
      })
      .post('/token', express.urlencoded(), ({ body }, response) => {
        if (body.client_id !== client.clientId || body.client_secret !== client.clientSecret) {
          response.status(401).json({ error: 'invalid_client' });
          return;
        }
        const tokens =
          body.grant_type === 'refresh_token' ? refreshAccessToken(body) : exchangeCode(body);
        response.status(tokens ? 200 : 400).json(tokens ?? { error: 'invalid_grant' });
      })
      .post('/revoke', (request, response) => {
        const account = accounts.findByToken(readParameters(request).get('token') ?? '');
        if (account) account.tokens = [];
        response.status(account ? 200 : 400).json(account ? {} : { error: 'invalid_token' });
      })
  );
}
