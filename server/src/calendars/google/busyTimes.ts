import type { calendar_v3 } from '@googleapis/calendar';
import { convertToEpochMs, DAY_MS } from '../../booking/timeZone';
import { runOwnerTransaction } from '../../database/transaction';
import type { BusyBlock } from '../../types/api.generated';
import type { Dependencies } from '../../types/dependencies';
import { replaceBusyBlocks } from '../busyBlockQueries';
import { advanceLastSyncedAt } from '../connectionQueries';
import { type EventPage, type GoogleEvent, listEventPages } from './client';
import { runWithGoogleCalendar } from './connection';
import { hasEventReference } from './eventReference';

/** The week view shows the days of this week that have passed. */
const PAST_DAY_COUNT = 7;
/** The longest booking window, plus a margin for time zones. */
const FUTURE_DAY_COUNT = 367;
const FREE_EVENT_TYPES = ['birthday', 'workingLocation'];

function isOwnEvent(event: GoogleEvent, ownerId: string): boolean {
  return (
    event.extendedProperties?.private?.lashlineOwnerId === ownerId ||
    hasEventReference(event.description ?? '', ownerId)
  );
}

function isBusyEvent(event: GoogleEvent): boolean {
  return (
    event.status !== 'cancelled' &&
    event.transparency !== 'transparent' &&
    !FREE_EVENT_TYPES.includes(event.eventType ?? 'default') &&
    !event.attendees?.some(({ self, responseStatus }) => self && responseStatus === 'declined')
  );
}

function resolveEventTime(
  { date, dateTime }: calendar_v3.Schema$EventDateTime = {},
  timeZone: string,
): string {
  if (dateTime) return dateTime;
  if (!date) throw new Error('A Google event time has neither date nor dateTime');
  return new Date(convertToEpochMs(date, '00:00', timeZone)).toISOString();
}

function extractBusyBlocks({ events, timeZone }: EventPage, ownerId: string): BusyBlock[] {
  return events
    .filter((event) => isBusyEvent(event) && !isOwnEvent(event, ownerId))
    .map(({ start, end }) => ({
      start: resolveEventTime(start, timeZone),
      end: resolveEventTime(end, timeZone),
    }));
}

/** Replaces the owner's Google busy blocks. The stored ones stay unless every page is read. */
export function readGoogleBusyTimes(dependencies: Dependencies, ownerId: string): Promise<void> {
  return runWithGoogleCalendar(dependencies, ownerId, async (client, connection) => {
    const startedAt = new Date();
    const pages = await listEventPages(client, {
      singleEvents: true,
      timeMin: new Date(startedAt.getTime() - PAST_DAY_COUNT * DAY_MS).toISOString(),
      timeMax: new Date(startedAt.getTime() + FUTURE_DAY_COUNT * DAY_MS).toISOString(),
    });
    const busyBlocks = pages.flatMap((page) => extractBusyBlocks(page, ownerId));
    await runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
      if (await advanceLastSyncedAt(transaction, connection.id, startedAt)) {
        await replaceBusyBlocks(transaction, connection, busyBlocks);
      }
    });
  });
}
