import type { ErrorRequestHandler, Response } from 'express';
import { error as validatorErrors } from 'express-openapi-validator';
import type { Logger } from 'pino';
import { isDatabaseError } from '../database/errorCodes';
import { sendMessagePage } from '../pages/sendPage';
import { createFieldError, createNotFoundError, HttpError } from './HttpError';

function convertValidationError({
  errors,
  message,
}: InstanceType<typeof validatorErrors.BadRequest>): HttpError {
  const [firstError] = errors;
  // The path has the form /body/zones/0/lengthMm.
  const field = firstError?.path.match(/^\/(?:body|query|params)\/(.+)/)?.[1]?.replaceAll('/', '.');
  if (!field) return new HttpError(400, 'invalid_request', message);
  return createFieldError(field, `${field} ${firstError?.message}`);
}

/** Converts the errors that libraries raise for a bad request. Returns undefined for a fault. */
function convertToHttpError(error: Error & { status?: number }): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof validatorErrors.BadRequest) return convertValidationError(error);
  // The validator reports a malformed multipart body as a fault, with the request's path.
  if (
    error instanceof validatorErrors.InternalServerError &&
    !error.errors[0]?.path.startsWith('/response')
  ) {
    return new HttpError(400, 'invalid_request', error.message);
  }
  if (error instanceof SyntaxError && error.status === 400) {
    return new HttpError(400, 'invalid_json', 'The request body is not valid JSON.');
  }
  // Foreign keys include owner_id, so a violation means a missing or foreign record.
  if (error.status === 404 || isDatabaseError(error, 'foreignKeyViolation')) {
    return createNotFoundError();
  }
  // The JSON Schema formats accept some values that PostgreSQL does not, such as the year 0.
  if (
    isDatabaseError(error, 'invalidDatetime', 'datetimeOverflow', 'timeZoneOverflow', 'invalidText')
  ) {
    return new HttpError(400, 'invalid_request', error.message);
  }
  if (error.status === 401) return new HttpError(401, 'unauthorized', 'Please sign in again.');
  if (error.status === 413) {
    return new HttpError(413, 'too_large', 'That is too large. Photos can be up to 25 MB.');
  }
  if (error.status && error.status < 500) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  return undefined;
}

function sendErrorPage(response: Response): void {
  sendMessagePage(
    response.type('html'),
    response.statusCode < 500
      ? { title: "We can't find that page", message: 'Check that the link is complete.' }
      : { title: 'Something went wrong', message: 'Please try again in a moment.' },
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const httpError = convertToHttpError(error);
    const isCancelledDownload = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!httpError && !isCancelledDownload) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, field } =
      httpError ?? new HttpError(500, 'internal_error', 'Something went wrong. Please try again.');
    response.status(status);
    // Only a browser that opens a link prefers HTML; the app and the page's script do not.
    if (request.accepts('json', 'html') === 'html') sendErrorPage(response);
    else response.type('json').json({ code, message, field });
  };
}
