/** A refusal. The message is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', "We couldn't find that. It may have been deleted.");
}

export function createFieldError(field: string, message: string): HttpError {
  return new HttpError(400, 'invalid_field', message, field);
}

/** Returns the value, or throws 404 when it is absent. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw createNotFoundError();
  return value;
}
