import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { AppointmentStatus, Client, Service } from '../../src/types/api.generated';
import { createEmailAddress, type TestAccount } from '../fixtures';
import { addAppointment, getNextWeekDate, getNextWeekTimestamp } from '../support/booking';
import { addService, publishStudio } from '../support/studio';

const LONG_NAME = 'Alexandria-Wilhelmina Featherstonehaugh-Okonkwo';

const WEEKLY_HOURS = [
  ...[1, 2, 3, 4, 5].flatMap((weekday) => [
    { weekday, start: '09:00', end: '12:30' },
    { weekday, start: '13:00', end: '18:00' },
  ]),
  { weekday: 6, start: '10:00', end: '14:00' },
];

function createRange(dayIndex: number, startTime: string, endTime: string) {
  return {
    start: getNextWeekTimestamp(dayIndex, startTime),
    end: getNextWeekTimestamp(dayIndex, endTime),
  };
}

/** Fills next week, and sets the page's clock to its Tuesday morning. */
export async function arrangeSampleWeek(page: Page, artist: TestAccount) {
  await page.clock.setSystemTime(getNextWeekTimestamp(1, '09:41'));
  const { service: infill } = await publishStudio(artist, {
    availability: {
      weekly: WEEKLY_HOURS,
      slotMinutes: 30,
      bufferMinutes: 15,
      timeOff: [{ from: getNextWeekDate(10), to: getNextWeekDate(13) }],
    },
  });
  await artist.put(`/services/${infill.id}`, {
    ...infill,
    name: 'Classic infill',
    priceText: '£40',
  });
  const volume = await addService(artist, 'Volume full set', 120, '£85');
  const removal = await addService(
    artist,
    'Removal and lash bath with a keratin treatment',
    30,
    'From £15',
  );
  await artist.request('PUT', `/calendars/devices/${randomUUID()}`, {
    busyBlocks: [createRange(2, '09:00', '10:30'), createRange(4, '14:00', '16:00')],
  });

  async function bookClient(
    name: string,
    { id: serviceId }: Service,
    start: string,
    { status, ...fields }: Partial<Client> & { status?: AppointmentStatus } = {},
  ) {
    const email = createEmailAddress('client');
    const patchTestDate = getNextWeekDate(-20);
    const client = await artist.addRecord('clients', { name, email, patchTestDate, ...fields });
    const appointment = await addAppointment(artist, {
      clientId: client.id,
      serviceId,
      start,
      status: status === 'requested' ? status : 'confirmed',
    });
    if (status) await artist.request('PATCH', `/appointments/${appointment.id}`, { status });
    return { ...appointment, clientId: client.id };
  }

  await bookClient('Zoe Adams', infill, getNextWeekTimestamp(0, '14:00'), { status: 'no-show' });
  await bookClient('Amara Obi', volume, getNextWeekTimestamp(2, '13:00'));
  await bookClient('Sofia Rossi', infill, getNextWeekTimestamp(3, '11:00'));
  await bookClient('Nora Lind', volume, getNextWeekTimestamp(3, '15:00'));
  await bookClient('Lena Fox', removal, getNextWeekTimestamp(4, '09:30'));
  await bookClient('Ada King', infill, getNextWeekTimestamp(5, '10:00'), { status: 'requested' });
  return {
    bookClient,
    volume,
    done: await bookClient('Isla Reid', volume, getNextWeekTimestamp(0, '09:00'), {
      status: 'done',
    }),
    confirmed: await bookClient('Priya Nair', volume, getNextWeekTimestamp(1, '10:00'), {
      phone: '07700 900418',
    }),
    requested: await bookClient('Mei Tanaka', infill, getNextWeekTimestamp(1, '14:00'), {
      status: 'requested',
    }),
    cancelled: await bookClient('Ruth Cole', infill, getNextWeekTimestamp(1, '16:00'), {
      status: 'cancelled',
    }),
    flagged: await bookClient(LONG_NAME, removal, getNextWeekTimestamp(4, '16:30'), {
      email: null,
      patchTestDate: null,
      allergies: 'Latex, and a mild reaction to cyanoacrylate in 2025. Use the sensitive adhesive.',
    }),
  };
}
