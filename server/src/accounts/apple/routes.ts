import { Router } from 'express';
import { runTransaction, type Transaction } from '../../database/transaction';
import type { Handler } from '../../http/handler';
import { HttpError } from '../../http/HttpError';
import { createRateLimiter, getClientAddress, SECONDS_PER_HOUR } from '../../http/rateLimit';
import { encryptText } from '../../security/encryption';
import type { Role, User } from '../../types/api.generated';
import type { Dependencies } from '../../types/dependencies';
import { insertSession } from '../sessionQueries';
import { type AppleIdentity, createAppleClient, createAppleRefusalError } from './appleClient';
import {
  consumeNonce,
  insertAppleUser,
  insertNonce,
  selectAppleUser,
  updateAppleRefreshToken,
} from './queries';

interface Profile {
  displayName: string;
  role: Role;
}

function requireProfile({ displayName, role }: Partial<Profile>): Profile {
  if (!role || !displayName) {
    throw new HttpError(422, 'role_required', 'Tell us your name and how you use Lashline.');
  }
  return { displayName: displayName.trim(), role };
}

/** An address is never linked to a password account, because sign-up does not verify it. */
async function createAppleUser(
  transaction: Transaction,
  identity: AppleIdentity,
  { displayName, role }: Profile,
): Promise<User> {
  const user = await insertAppleUser(transaction, identity, displayName, role);
  if (!user) {
    const message = 'That address already has an account. Sign in with your password.';
    throw new HttpError(409, 'email_taken', message);
  }
  return user;
}

export function createAppleRouter(dependencies: Dependencies): Router {
  const { config, pool } = dependencies;
  const appleClient = config.apple && createAppleClient(config.apple);
  const limitRequestsByAddress = createRateLimiter(dependencies, {
    name: 'apple-ip',
    limit: 100,
    windowSeconds: SECONDS_PER_HOUR,
  });

  function requireAppleClient() {
    if (!appleClient) throw new HttpError(409, 'not_set_up', "Sign in with Apple isn't set up.");
    return appleClient;
  }

  const createAppleNonce: Handler<'createAppleNonce'> = async (request, response) => {
    requireAppleClient();
    await limitRequestsByAddress(getClientAddress(request));
    response.status(201).json({ nonce: await insertNonce(pool) });
  };

  const signInWithApple: Handler<'signInWithApple'> = async (request, response) => {
    const { identityToken, authorizationCode, nonce } = request.body;
    const apple = requireAppleClient();
    await limitRequestsByAddress(getClientAddress(request));
    const identity = await apple.verifyIdentityToken(identityToken, nonce);

    const existingUser = await selectAppleUser(pool, identity.subject);
    // The code and the nonce are still unused here, so the request can be repeated with a role.
    const profile = existingUser ?? requireProfile(request.body);
    // The exchange precedes the transaction, so that a slow answer holds no database connection.
    const refreshToken = await apple.exchangeAuthorizationCode(authorizationCode);
    const encryptedToken = await encryptText(refreshToken, config.secretKey);

    const session = await runTransaction(pool, async (transaction) => {
      if (!(await consumeNonce(transaction, nonce))) throw createAppleRefusalError();
      const user = existingUser ?? (await createAppleUser(transaction, identity, profile));
      await updateAppleRefreshToken(transaction, user.id, encryptedToken);
      return { token: await insertSession(transaction, user.id), user };
    });
    response.json(session);
  };

  return Router().post('/auth/apple/nonce', createAppleNonce).post('/auth/apple', signInWithApple);
}
