import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import { selectSessionUserId } from '../accounts/sessionQueries';

const ownerIdsByRequest = new WeakMap<IncomingMessage, string>();

export function getBearerToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/**
 * Looks up the request's session. It runs before the validator, which would report a database
 * fault as a refusal, and so make the app sign out or drop a queued edit.
 */
export function createSessionLoader(pool: Pool): RequestHandler {
  return async (request, _response, next) => {
    const token = getBearerToken(request);
    const userId = token && (await selectSessionUserId(pool, token));
    if (userId) ownerIdsByRequest.set(request, userId);
    next();
  };
}

/** The security handler for every operation that requires a session. */
export function checkAuthenticated(request: IncomingMessage): boolean {
  return ownerIdsByRequest.has(request);
}

export function getOwnerId(request: IncomingMessage): string {
  const ownerId = ownerIdsByRequest.get(request);
  if (!ownerId) throw new Error(`getOwnerId requires an authenticated route: ${request.method}`);
  return ownerId;
}
