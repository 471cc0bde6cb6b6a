import { auth, calendar, type calendar_v3 } from '@googleapis/calendar';
import type { Config } from '../../config';
import { HttpError } from '../../http/HttpError';

export const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';
export const CALLBACK_PATH = '/calendars/google/callback';
export const PRIMARY_CALENDAR_ID = 'primary';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_PAGE_SIZE = 2500;

export type EventsClient = calendar_v3.Resource$Events;
export type GoogleEvent = calendar_v3.Schema$Event;

export interface EventPage {
  events: GoogleEvent[];
  /** The calendar's zone, in which the dates of all-day events apply. */
  timeZone: string;
}

export function createOAuthClient({ google, publicUrl }: Config) {
  if (!google) throw new HttpError(409, 'not_set_up', "Google Calendar isn't set up yet.");
  const { clientId, clientSecret, origin } = google;
  return new auth.OAuth2({
    clientId,
    clientSecret,
    redirectUri: publicUrl + CALLBACK_PATH,
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
    endpoints: origin
      ? {
          oauth2AuthBaseUrl: `${origin}/o/oauth2/v2/auth`,
          oauth2TokenUrl: `${origin}/token`,
          oauth2RevokeUrl: `${origin}/revoke`,
        }
      : undefined,
  });
}

export function createEventsClient(config: Config, refreshToken: string): EventsClient {
  const oauthClient = createOAuthClient(config);
  oauthClient.setCredentials({ refresh_token: refreshToken });
  // The job queue retries with backoff, so the library does not.
  return calendar({
    version: 'v3',
    auth: oauthClient,
    rootUrl: config.google?.origin,
    retry: false,
  }).events;
}

/** Reads every page. A page can be short or empty while more follow. */
export async function listEventPages(
  client: EventsClient,
  query: calendar_v3.Params$Resource$Events$List,
): Promise<EventPage[]> {
  const pages: EventPage[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await client.list({
      ...query,
      calendarId: PRIMARY_CALENDAR_ID,
      maxResults: MAX_PAGE_SIZE,
      pageToken,
    });
    pages.push({ events: data.items ?? [], timeZone: data.timeZone ?? 'UTC' });
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return pages;
}
