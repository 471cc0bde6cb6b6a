import type { Request, Response } from 'express';
import { type DestinationStream, type Logger, pino } from 'pino';
import { pinoHttp } from 'pino-http';

/** Other properties are dropped: those of pg and HTTP client errors can hold secrets. */
function serializeError({ name, message, stack, cause }: Error): object {
  return {
    name,
    message,
    stack,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs the route pattern instead of the URL, because paths and queries can hold tokens. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined, res: () => undefined, err: serializeError },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields) =>
      describeRequest(request, response, fields),
  });
}

function describeRequest(request: Request, response: Response, fields: { responseTime: number }) {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTime: fields.responseTime,
  };
}
