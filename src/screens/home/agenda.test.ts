import { createInMemoryApi } from '../../../dev/inMemoryApi';
import type { Appointment, AppointmentStatus } from '../../types/api.generated';
import { HOUR_MS } from '../../utils/dateTime';
import { buildAgenda } from './agenda';
import { formatGreeting } from './greeting';

function createAppointment(start: string, status: AppointmentStatus = 'confirmed'): Appointment {
  return {
    ...createInMemoryApi().state.createRecordBase(),
    start,
    end: new Date(Date.parse(start) + HOUR_MS).toISOString(),
    status,
    clientId: null,
    serviceId: null,
    serviceName: 'Infill',
    priceText: '',
    source: 'app',
    consultationId: null,
    lookId: null,
    mapId: null,
    notes: '',
    externalEventIds: {},
    emailLogs: [],
  };
}

const buildNewYorkAgenda = (...appointments: Appointment[]) =>
  buildAgenda(appointments, '2027-03-01', 'America/New_York');

test('today is the studio’s day, in order of start', () => {
  const lastNight = createAppointment('2027-03-01T02:00:00Z');
  const morning = createAppointment('2027-03-01T14:00:00Z', 'done');
  const evening = createAppointment('2027-03-02T02:00:00Z');

  const { todayAppointments } = buildNewYorkAgenda(evening, lastNight, morning);

  expect(todayAppointments).toEqual([morning, evening]);
});

test('a cancelled appointment is not listed', () => {
  const cancelled = createAppointment('2027-03-01T14:00:00Z', 'cancelled');

  expect(buildNewYorkAgenda(cancelled).todayAppointments).toEqual([]);
});

test('the next appointment is the earliest one after today', () => {
  const friday = createAppointment('2027-03-05T14:00:00Z');
  const tuesday = createAppointment('2027-03-02T14:00:00Z', 'requested');

  expect(buildNewYorkAgenda(friday, tuesday).nextAppointment).toBe(tuesday);
});

test.each([
  ['01:00', 'Evening, Maya'],
  ['11:59', 'Morning, Maya'],
  ['12:00', 'Afternoon, Maya'],
  ['18:00', 'Evening, Maya'],
])('at %s the greeting is "%s"', (time, expectedGreeting) => {
  expect(formatGreeting(time, ' Maya Reid')).toBe(expectedGreeting);
});
