import { createUpdatedAt } from '../../src/services/sync/collections';
import type { Appointment, Availability, Service, Slot } from '../../src/types/api.generated';
import { addDays, convertToTimestamp, HOUR_MS } from '../../src/utils/dateTime';
import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

/** GET /slots offers these times on each of the first seven requested days. */
const FIXED_SLOT_TIMES = ['10:00', '14:00'];

/** In this stand-in everything lasts one hour. */
function createHourSlot(start: string): Slot {
  return { start, end: new Date(Date.parse(start) + HOUR_MS).toISOString() };
}

export function storeAvailability(state: InMemoryState, fields: Partial<Availability> = {}) {
  return state.putRecord('availability', {
    ownerId: state.user.id,
    weekly: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
    slotMinutes: 60,
    bufferMinutes: 0,
    timezone: 'Europe/London',
    acceptingBookings: true,
    timeOff: [],
    minimumNoticeHours: 2,
    bookingWindowDays: 90,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

export function storeService(state: InMemoryState, name: string): Service {
  const fields = { name, durationMin: 60, priceText: '£65' };
  return state.putRecord('services', { ...state.createRecordBase(), ...fields });
}

export function storeAppointment(
  state: InMemoryState,
  fields: Partial<Appointment> & Pick<Appointment, 'start'>,
): Appointment {
  return state.putRecord('appointments', {
    ...state.createRecordBase(),
    ...createHourSlot(fields.start),
    clientId: null,
    serviceId: null,
    serviceName: 'Classic full set',
    priceText: '',
    status: 'confirmed',
    source: 'app',
    consultationId: null,
    lookId: null,
    mapId: null,
    notes: '',
    externalEventIds: {},
    emailLogs: [],
    ...fields,
  });
}

export function createBookingHandlers(state: InMemoryState): Handlers {
  function changeAppointment(id: string, changes: Partial<Appointment>): Appointment {
    const appointment = state.getRecord('appointments', id);
    return state.putRecord('appointments', {
      ...appointment,
      ...changes,
      ...createHourSlot(changes.start ?? appointment.start),
      updatedAt: createUpdatedAt(appointment.updatedAt),
    });
  }

  return {
    'PUT /availability': ({ body }) => storeAvailability(state, body),
    'POST /availability/conflicts': () => ({ items: [] }),
    'GET /slots': ({ query }) => {
      const [availability] = state.listRecords('availability');
      if (!availability) return { timezone: 'UTC', slots: [] };
      const { timezone } = availability;
      const slots = Array.from({ length: 7 }, (_, index) => addDays(query.from, index)).flatMap(
        (date) =>
          FIXED_SLOT_TIMES.map((time) => createHourSlot(convertToTimestamp(date, time, timezone))),
      );
      return { timezone, slots };
    },
    'POST /appointments': ({ body }) => {
      const { name, priceText } = state.getRecord('services', body.serviceId);
      return storeAppointment(state, { ...body, serviceName: name, priceText });
    },
    'PATCH /appointments/{id}': ({ params, body: { deviceEventId, ...changes } }) =>
      changeAppointment(params.id, {
        ...changes,
        ...(deviceEventId !== undefined && {
          externalEventIds: { device: deviceEventId ?? undefined },
        }),
      }),
    'POST /appointments/{id}/resend-emails': ({ params }) => {
      const { emailLogs } = state.getRecord('appointments', params.id);
      return changeAppointment(params.id, {
        emailLogs: emailLogs.map((log) => ({ ...log, state: 'queued' })),
      });
    },
  };
}
