import type { ApiError } from '../../types/api.generated';

const REQUEST_TIMEOUT_MS = 15_000;

/** A refused or failed request. The message can be shown to the visitor. */
export class RequestError extends Error {
  constructor(
    message: string,
    readonly status?: number,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Please try again.';
}

export async function sendRequest(url: string, options?: RequestInit): Promise<Response> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { signal, ...options }).catch(() => {
    throw new RequestError('Needs a connection. Check yours and try again.');
  });
  if (response.ok) return response;
  const { message, field }: ApiError = await response.json();
  throw new RequestError(message, response.status, field);
}

export async function sendJson<Result>(method: string, url: string, body: object): Promise<Result> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await sendRequest(url, { method, headers, body: JSON.stringify(body) });
  return response.json();
}
