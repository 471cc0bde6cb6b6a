import { fireEventAsync, screen } from '@testing-library/react-native';
import { storeAvailability, storeService } from '../../../dev/inMemoryApi/bookingHandlers';
import { openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { createStudioApi, DATE, getTimestamp, TIME_ZONE } from '../../../tests/studioApi';
import type { Appointment } from '../../types/api.generated';
import { addDays, getToday } from '../../utils/dateTime';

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

  test('shows the week of a booking that was started elsewhere', async () => {
    const { api, clientId } = createStudioApi();
    await renderApp({ api });
    await openScreen('Booking', { clientId, date: DATE, time: '14:00' });
    await pressControl('Book this time');

    await openScreen('Main', { screen: 'Calendar' });

    expect(await screen.findByLabelText(/^Priya Nair, .*14:00, Confirmed$/)).toBeOnTheScreen();
  });

  test('returns to this week on a second press of its tab', async () => {
    const { api, addAppointment } = createStudioApi();
    addAppointment({ start: getTimestamp('10:00', getToday(TIME_ZONE)) });
    await renderApp({ api });
    await openScreen('Main', { screen: 'Calendar', params: { date: DATE } });

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Calendar' }));

    expect(screen.getByLabelText(/^Priya Nair, .*Today, 10:00/)).toBeOnTheScreen();
  });

  test('leads from an empty week to the next booking', async () => {
    const { api, addAppointment } = createStudioApi();
    addAppointment({ start: getTimestamp('10:00', addDays(DATE, 14)) });
    await renderApp({ api });
    await openScreen('Main', { screen: 'Calendar' });

    await pressControl('Show');

    expect(screen.getByLabelText(/^Priya Nair, .*10:00, Confirmed$/)).toBeOnTheScreen();
  });

  test('lists the bookings that remain in time off', async () => {
    const { api, state, addAppointment } = createStudioApi();
    addAppointment();
    storeAvailability(state, { timezone: TIME_ZONE, timeOff: [{ from: DATE, to: DATE }] });
    await renderApp({ api });
    await openScreen('Main', { screen: 'Calendar' });

    await pressControl('Review');
    await pressControl(/^Priya Nair/);

    expect(await screen.findByText('This is in your time off.')).toBeOnTheScreen();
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
