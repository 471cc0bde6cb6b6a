import type { IncomingMessage } from 'node:http';
import type { Pool } from 'pg';
import { selectSessionUserId } from '../accounts/sessionQueries';
import { HttpError } from './HttpError';

const ownerIdsByRequest = new WeakMap<IncomingMessage, string>();

export function getBearerToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** The security handler for every operation that requires a session. */
export async function authenticateRequest(pool: Pool, request: IncomingMessage): Promise<true> {
  const userId = await selectSessionUserId(pool, getBearerToken(request)).catch((cause) => {
    // The validator would report any other error as 401, which signs the user out.
    throw Object.assign(new Error('Session lookup failed', { cause }), { status: 503 });
  });
  if (!userId) throw new HttpError(401, 'unauthorized', 'Please sign in again.');
  ownerIdsByRequest.set(request, userId);
  return true;
}

export function getOwnerId(request: IncomingMessage): string {
  const ownerId = ownerIdsByRequest.get(request);
  if (!ownerId) throw new Error(`getOwnerId requires an authenticated route: ${request.method}`);
  return ownerId;
}
