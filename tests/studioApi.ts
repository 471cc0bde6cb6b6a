import { createInMemoryApi } from '../dev/inMemoryApi';
import {
  storeAppointment,
  storeAvailability,
  storeService,
} from '../dev/inMemoryApi/bookingHandlers';
import type { Appointment, Client } from '../src/types/api.generated';
import { addDays, convertToTimestamp, getToday } from '../src/utils/dateTime';

export const TIME_ZONE = 'America/New_York';
/** A week from today. */
export const DATE = addDays(getToday(TIME_ZONE), 7);

export function getTimestamp(time: string, date = DATE): string {
  return convertToTimestamp(date, time, TIME_ZONE);
}

/** An in-memory API with hours, one service and one client. */
export function createStudioApi(clientFields: Partial<Client> = {}) {
  const api = createInMemoryApi();
  const { state } = api;
  storeAvailability(state, { timezone: TIME_ZONE });
  const serviceId = storeService(state, 'Classic full set').id;
  const clientId = state.addRecord('clients', {
    name: 'Priya Nair',
    email: 'priya@example.com',
    ...clientFields,
  }).id;
  const addAppointment = (fields: Partial<Appointment> = {}) =>
    storeAppointment(state, { clientId, serviceId, start: getTimestamp('10:00'), ...fields });
  return { api, state, clientId, addAppointment };
}
