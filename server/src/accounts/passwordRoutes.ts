import { Router } from 'express';
import { getBearerToken } from '../http/authentication';
import { parseEmailAddress } from '../http/emailAddress';
import type { Handler } from '../http/handler';
import { HttpError } from '../http/HttpError';
import { createRateLimiter, getClientAddress, SECONDS_PER_HOUR } from '../http/rateLimit';
import { enqueueJob } from '../jobs/enqueue';
import type { Dependencies } from '../types/dependencies';
import { hashPassword, verifyPassword } from './passwords';
import { deleteSession, insertSession } from './sessionQueries';
import { insertPasswordUser, selectCredentialsByEmail, selectUser } from './userQueries';

export function createPasswordRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  const createHourlyLimiter = (name: string, limit: number) =>
    createRateLimiter(dependencies, { name, limit, windowSeconds: SECONDS_PER_HOUR });
  const limitSignUpsByAddress = createHourlyLimiter('sign-up-ip', 20);
  const limitLogInsByAddress = createHourlyLimiter('log-in-ip', 100);
  const limitLogInsByEmail = createHourlyLimiter('log-in-email', 20);
  const limitResetsByAddress = createHourlyLimiter('reset-ip', 10);
  const limitResetsByEmail = createHourlyLimiter('reset-email', 3);

  const signUp: Handler<'signUp'> = async (request, response) => {
    const { password, displayName, role } = request.body;
    const email = parseEmailAddress(request.body.email);
    await limitSignUpsByAddress(getClientAddress(request));
    const user = await insertPasswordUser(pool, {
      email,
      passwordHash: await hashPassword(password),
      displayName: displayName.trim(),
      role,
    });
    if (!user) {
      const message = 'That address already has an account. Sign in instead.';
      throw new HttpError(409, 'email_taken', message, 'email');
    }
    response.status(201).json({ token: await insertSession(pool, user.id), user });
  };

  const logIn: Handler<'logIn'> = async (request, response) => {
    const email = parseEmailAddress(request.body.email);
    await limitLogInsByAddress(getClientAddress(request));
    const credentials = await selectCredentialsByEmail(pool, email);
    // The key includes the hash, so that a password reset ends a lockout.
    const refundLogIn = await limitLogInsByEmail(`${email}:${credentials?.passwordHash}`);
    if (
      !credentials?.passwordHash ||
      !(await verifyPassword(credentials.passwordHash, request.body.password))
    ) {
      throw new HttpError(401, 'wrong_credentials', "That e-mail and password don't match.");
    }
    await refundLogIn();
    response.json({
      token: await insertSession(pool, credentials.id),
      user: await selectUser(pool, credentials.id),
    });
  };

  const logOut: Handler<'logOut'> = async (request, response) => {
    await deleteSession(pool, getBearerToken(request));
    response.status(204).end();
  };

  const requestPasswordReset: Handler<'requestPasswordReset'> = async (request, response) => {
    const email = parseEmailAddress(request.body.email);
    await limitResetsByAddress(getClientAddress(request));
    await limitResetsByEmail(email);
    await enqueueJob(pool, 'send_password_reset', { email }, { maxAttempts: 3 });
    response.status(204).end();
  };

  return Router()
    .post('/auth/signup', signUp)
    .post('/auth/login', logIn)
    .post('/auth/logout', logOut)
    .post('/auth/password-reset', requestPasswordReset);
}
