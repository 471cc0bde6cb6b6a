import { fireEventAsync, screen } from '@testing-library/react-native';
import { ApiRefusal, createInMemoryApi } from '../../../dev/inMemoryApi';
import {
  storeAppointment,
  storeAvailability,
  storeService,
} from '../../../dev/inMemoryApi/bookingHandlers';
import { addLook, addMap } from '../../../tests/libraryRecords';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import type { Appointment, Client } from '../../types/api.generated';
import { addDays, convertToTimestamp, getToday } from '../../utils/dateTime';

const TIME_ZONE = 'America/New_York';
const DATE = addDays(getToday(TIME_ZONE), 7);
const SLOT_TAKEN_MESSAGE = 'That time was just taken—pick another.';

function getTimestamp(time: string, date = DATE): string {
  return convertToTimestamp(date, time, TIME_ZONE);
}

function createStudioApi(clientFields: Partial<Client> = {}) {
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

describe('Booking', () => {
  async function openBooking({ api, clientId }: ReturnType<typeof createStudioApi>) {
    await renderApp({ api });
    await openScreen('Booking', { clientId, date: DATE });
  }

  test('shows the look and the map being booked', async () => {
    const { api, clientId } = createStudioApi();
    const lookId = addLook(api, { name: 'Weekend', clientId }).id;
    const mapId = addMap(api, { name: 'Bridal', clientId }).id;
    await renderApp({ api });

    await openScreen('Booking', { clientId, lookId, mapId });

    expect(screen.getByText('Weekend')).toBeOnTheScreen();
    expect(screen.getByText('Bridal')).toBeOnTheScreen();
  });

  test('a lost race shows the message and keeps the notes', async () => {
    const studio = createStudioApi();
    studio.api.handlers['POST /appointments'] = () => {
      throw new ApiRefusal(409, 'slot_taken', SLOT_TAKEN_MESSAGE);
    };
    await openBooking(studio);
    await fillField('Notes', 'Bring gel pads');

    await pressControl('14:00');
    await pressControl('Book this time');

    expect(await screen.findByText(SLOT_TAKEN_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring gel pads');
    expect(screen.getByLabelText('14:00')).not.toBeChecked();
  });

  test("a client's missing e-mail address can be added before booking", async () => {
    await openBooking(createStudioApi({ email: null }));

    await pressControl('Add one');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('a retry after a failure sends the same appointment id', async () => {
    const studio = createStudioApi();
    const sentIds: (string | undefined)[] = [];
    studio.api.handlers['POST /appointments'] = ({ body }) => {
      sentIds.push(body.id);
      throw new ApiRefusal(500, 'internal_error', 'Please try again.');
    };
    await openBooking(studio);
    await pressControl('14:00');

    await pressControl('Book this time');
    await screen.findByText('Please try again.');
    await pressControl('Book this time');

    expect(sentIds).toEqual([expect.any(String), sentIds[0]]);
  });

  test('a time outside the hours is booked only after the warning is accepted', async () => {
    const studio = createStudioApi();
    await openBooking(studio);
    await pressControl('Another time');
    await fillField('Start time', '19:00');

    await pressControl('Book this time');
    expect(studio.state.listRecords('appointments')).toEqual([]);
    await pressControl('Use this time');

    await screen.findByText(/^Booked/);
    expect(studio.state.listRecords('appointments')).toMatchObject([
      { start: getTimestamp('19:00') },
    ]);
  });

  test('without a connection it says so and cannot be submitted', async () => {
    const { api, clientId } = createStudioApi();
    await renderApp({ api });
    api.isOffline = true;

    await openScreen('Booking', { clientId, date: DATE, time: '10:00' });

    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book this time')).toBeDisabled();
  });
});

describe('Appointment', () => {
  async function openAppointment(
    studio: ReturnType<typeof createStudioApi>,
    fields?: Partial<Appointment>,
  ) {
    const { id } = studio.addAppointment(fields);
    await renderApp({ api: studio.api });
    await openScreen('Appointment', { appointmentId: id });
    return () => studio.state.getRecord('appointments', id);
  }

  test('flags allergies, a missing patch test and a missing address', async () => {
    await openAppointment(createStudioApi({ allergies: 'Latex', email: null }));

    expect(await screen.findByText('Latex')).toBeOnTheScreen();
    expect(screen.getByText('No patch test on record.')).toBeOnTheScreen();
    expect(screen.getByText(/^No e-mail address/)).toBeOnTheScreen();
  });

  test('Resend clears the banner of a failed mail', async () => {
    const log = { id: 'log', appointmentId: '', to: 'priya@example.com', attempts: 3 };
    await openAppointment(createStudioApi(), {
      emailLogs: [{ ...log, kind: 'confirm', state: 'failed' }],
    });

    await pressControl('Resend');

    await screen.findByText('Sending again');
    expect(screen.queryByText('E-mail not sent')).toBeNull();
  });

  test('can be marked as a no-show', async () => {
    const getAppointment = await openAppointment(createStudioApi());

    await pressControl('Mark as no-show');

    await screen.findByText('No-show');
    expect(getAppointment().status).toBe('no-show');
  });

  test('a booked next visit replaces the offer of a refill', async () => {
    const studio = createStudioApi();
    studio.addAppointment({ start: getTimestamp('10:00', addDays(DATE, 14)) });

    await openAppointment(studio);

    expect(screen.getByText('Next visit')).toBeOnTheScreen();
    expect(screen.queryByText('Book a refill')).not.toBeOnTheScreen();
  });

  test('a refill books the refill service at the same time three weeks later', async () => {
    const studio = createStudioApi();
    storeService(studio.state, 'Infill');
    await openAppointment(studio, { status: 'done' });

    await pressControl(/^Refill in 3 weeks/);
    await pressControl('Book this time');

    await screen.findByText(/^Booked:/);
    expect(studio.state.listRecords('appointments')[1]).toMatchObject({
      clientId: studio.clientId,
      serviceName: 'Infill',
      start: getTimestamp('10:00', addDays(DATE, 21)),
    });
  });
});

describe('Calendar', () => {
  test("shows next week's appointment at its time in the studio's zone", async () => {
    const { api, addAppointment } = createStudioApi();
    addAppointment();
    await renderApp({ api });
    await openScreen('Main', { screen: 'Calendar' });

    await pressControl('Next week');

    expect(screen.getByLabelText(/^Priya Nair, .*10:00, Confirmed$/)).toBeOnTheScreen();
  });

  test('shows the week of a booking that was started from it', async () => {
    await renderApp({ api: createStudioApi().api });
    await openScreen('Main', { screen: 'Calendar' });
    await pressControl('New booking');
    await pressControl('Choose a client');
    await pressControl(/^Priya Nair/);
    await pressControl('Next week');
    await pressControl('14:00');

    await pressControl('Book this time');

    expect(await screen.findByLabelText(/^Priya Nair, .*14:00, Confirmed$/)).toBeOnTheScreen();
  });

  test('confirms a pending request from its card', async () => {
    const { api, state, addAppointment } = createStudioApi();
    const { id } = addAppointment({ status: 'requested' });
    await renderApp({ api });
    await openScreen('Main', { screen: 'Calendar' });

    await pressControl('Confirm Priya Nair');

    await screen.findByText('Priya Nair is confirmed');
    expect(state.getRecord('appointments', id).status).toBe('confirmed');
  });
});

describe('Availability', () => {
  test('an end at midnight is saved as 24:00 on every open day', async () => {
    const { api } = await renderApp();
    await openScreen('Availability');
    await pressControl(/^Monday/);

    await fillField('End', '00:00');
    await fireEventAsync(
      screen.getByLabelText('Same hours on every open day'),
      'valueChange',
      true,
    );
    await pressControl('Done');
    await pressControl('Save availability');

    await screen.findByText('Availability saved');
    expect(api.state.listRecords('availability')[0]?.weekly).toEqual(
      [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '24:00' })),
    );
  });

  test('offers no suggested hours to save while the stored ones have not loaded', async () => {
    const { api } = createStudioApi();
    api.handlers['GET /sync'] = () => {
      throw new ApiRefusal(503, 'unavailable', 'Try again later.');
    };
    await renderApp({ api });

    await openScreen('Availability');

    expect(screen.getByText("Your hours haven't loaded yet.")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save availability')).not.toBeOnTheScreen();
  });

  test('a refused save shows the reason and keeps the edits', async () => {
    const { api } = createStudioApi();
    api.handlers['PUT /availability'] = () => {
      throw new ApiRefusal(400, 'invalid_field', 'Choose a time zone.', 'timezone');
    };
    await renderApp({ api });
    await openScreen('Availability');
    await fillField('Buffer', '20');

    await pressControl('Save availability');

    expect(await screen.findByText('Choose a time zone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Buffer')).toHaveDisplayValue('20');
  });
});
