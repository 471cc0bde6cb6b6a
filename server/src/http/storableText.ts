import type { RequestHandler } from 'express';
import { createFieldError } from './HttpError';

/** No documented request nests deeper; deeper values are never stored. */
const MAX_DEPTH = 10;

/** PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Returns the path of the first value or key that cannot be stored. */
function findUnstorableField(value: unknown, path: string[]): string | undefined {
  if (typeof value === 'string') return isStorableText(value) ? undefined : path.join('.');
  if (typeof value !== 'object' || value === null || path.length > MAX_DEPTH) return undefined;
  return Object.entries(value)
    .map(([key, child]) =>
      isStorableText(key) ? findUnstorableField(child, [...path, key]) : path.join('.'),
    )
    .find(Boolean);
}

export const rejectUnstorableText: RequestHandler = (request, _response, next) => {
  const field =
    findUnstorableField(request.body, []) ??
    findUnstorableField(request.query, []) ??
    (request.path.includes('%00') ? 'path' : undefined);
  if (field) throw createFieldError(field, `${field} contains a character that can't be saved.`);
  next();
};
