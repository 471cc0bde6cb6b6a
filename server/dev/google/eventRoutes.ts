import type { calendar_v3 } from '@googleapis/calendar';
import { type ErrorRequestHandler, type Request, Router } from 'express';
import moment from 'moment-timezone';
import type { Accounts, AccountState, GoogleEvent } from './accounts';

/** Google may return fewer events than maxResults. A small page makes every test page. */
const PAGE_SIZE = 2;
const EVENT_ID_PATTERN = /^[a-v0-9]{5,1024}$/;

class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
  ) {
    super(reason);
  }
}

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ApiError)) return next(error);
  const { status, reason, message } = error;
  response
    .status(status)
    .json({ error: { code: status, message, errors: [{ domain: 'global', reason, message }] } });
};

function requireEvent({ events }: AccountState, id: string): GoogleEvent {
  const event = events.find((candidate) => candidate.id === id);
  if (!event) throw new ApiError(404, 'notFound');
  return event;
}

function filterEvents({ events, timeZone }: AccountState, query: Request['query']): GoogleEvent[] {
  const parseTime = (time?: calendar_v3.Schema$EventDateTime) =>
    moment.tz(time?.dateTime ?? time?.date, timeZone).valueOf();
  const { timeMin, timeMax, privateExtendedProperty } = query;
  const [propertyName = '', propertyValue] = String(privateExtendedProperty).split('=');
  return events.filter(
    ({ status, start, end, extendedProperties }) =>
      status !== 'cancelled' &&
      (!timeMin || parseTime(end) > Date.parse(String(timeMin))) &&
      (!timeMax || parseTime(start) < Date.parse(String(timeMax))) &&
      (!privateExtendedProperty || extendedProperties?.private?.[propertyName] === propertyValue),
  );
}

/** The events of the primary calendar. Recurring events are not expanded. */
export function createEventRouter(accounts: Accounts): Router {
  function authorizeRequest({ headers, method, query }: Request): AccountState {
    const account = accounts.findByToken(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!account) throw new ApiError(401, 'authError');
    const { fault } = account;
    if (fault?.method === method && (!fault.isAfterFirstPage || query.pageToken)) {
      throw new ApiError(fault.status, fault.reason);
    }
    return account;
  }

  return Router()
    .get('/', (request, response) => {
      const account = authorizeRequest(request);
      const events = filterEvents(account, request.query);
      // The first page is always empty, which Google's reference allows.
      const { pageToken } = request.query;
      const endIndex = pageToken ? Number(pageToken) + PAGE_SIZE : 0;
      response.json({
        timeZone: account.timeZone,
        items: events.slice(Number(pageToken ?? 0), endIndex),
        nextPageToken: endIndex < events.length ? String(endIndex) : undefined,
      });
    })
    .post('/', (request, response) => {
      const { events } = authorizeRequest(request);
      const event: GoogleEvent = request.body;
      if (!event.start || !event.end) throw new ApiError(400, 'required');
      if (!EVENT_ID_PATTERN.test(event.id ?? '')) throw new ApiError(400, 'invalid');
      if (events.some(({ id }) => id === event.id)) throw new ApiError(409, 'duplicate');
      events.push(event);
      response.json(event);
    })
    .put('/:id', (request, response) => {
      const event = requireEvent(authorizeRequest(request), request.params.id);
      response.json(Object.assign(event, request.body));
    })
    .delete('/:id', (request, response) => {
      const event = requireEvent(authorizeRequest(request), request.params.id);
      if (event.status === 'cancelled') throw new ApiError(410, 'deleted');
      event.status = 'cancelled';
      response.status(204).end();
    })
    .use(sendApiError);
}
