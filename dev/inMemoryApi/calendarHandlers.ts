import type { BusyBlock, CalendarConnections } from '../../src/types/api.generated';
import { ApiRefusal, type Handlers } from './handlers';

export function createCalendarHandlers(): Handlers {
  let google: CalendarConnections['google'] = { status: 'disconnected', lastSyncedAt: null };
  const uploadsById = new Map<string, { busyBlocks: BusyBlock[]; lastSyncedAt: string }>();

  const describeConnections = (): CalendarConnections => ({
    google,
    devices: [...uploadsById].map(([deviceId, { lastSyncedAt }]) => ({ deviceId, lastSyncedAt })),
  });

  return {
    'GET /calendars': describeConnections,
    'GET /calendars/busy-blocks': () => ({
      items: [...uploadsById.values()].flatMap(({ busyBlocks }) => busyBlocks),
    }),
    'POST /calendars/google': () => ({ authorizationUrl: 'https://google.test/consent' }),
    'PUT /calendars/google': () => {
      google = { status: 'connected', lastSyncedAt: new Date().toISOString() };
      return describeConnections();
    },
    'DELETE /calendars/google': () => {
      google = { status: 'disconnected', lastSyncedAt: null };
    },
    'POST /calendars/google/sync': describeConnections,
    'PUT /calendars/devices/{id}': ({ params, body }) => {
      uploadsById.set(params.id, { ...body, lastSyncedAt: new Date().toISOString() });
      return describeConnections();
    },
    'DELETE /calendars/devices/{id}': ({ params }) => {
      if (!uploadsById.delete(params.id)) throw new ApiRefusal(404, 'not_found', 'Not found.');
    },
  };
}
