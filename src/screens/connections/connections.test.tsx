import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { ApiRefusal, createInMemoryApi } from '../../../dev/inMemoryApi';
import { storeAppointment } from '../../../dev/inMemoryApi/bookingHandlers';
import { openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import type { DeviceServices } from '../../services/device/DeviceServices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/dateTime';

const START_TIME = Date.now() + 2 * DAY_MS;
const TIMES = { startTime: START_TIME, endTime: START_TIME + HOUR_MS };
const RANGE = {
  start: new Date(TIMES.startTime).toISOString(),
  end: new Date(TIMES.endTime).toISOString(),
};
const PERSONAL_EVENT = { ...TIMES, id: 'event-1', title: 'Dentist', notes: '', isBusy: true };

/** Renders the app for an artist with one appointment, and a personal event on the phone. */
async function renderArtistApp(overrides?: Partial<DeviceServices>) {
  const api = createInMemoryApi();
  const appointment = storeAppointment(api.state, {
    start: RANGE.start,
    clientId: api.state.addRecord('clients', { name: 'Priya' }).id,
    serviceName: 'Refill',
  });
  let backgroundTask = async () => {};
  const services = createTestDeviceServices({
    startBackgroundFetch(task) {
      backgroundTask = task;
      return () => {};
    },
    ...overrides,
  });
  const { device } = services;
  device.setState({ calendarEvents: [PERSONAL_EVENT] });
  await renderApp({ api, services });

  return {
    api,
    device,
    cancelAppointment: () =>
      api.state.putRecord('appointments', { ...appointment, status: 'cancelled' }),
    runBackgroundFetch: () => act(() => backgroundTask()),
    listEventTitles: () => device.getState().calendarEvents.map(({ title }) => title),
    listReminders: () => device.getState().scheduledNotifications,
    listRequests: (route: string) => api.requests.filter((request) => request.route === route),
  };
}

async function signOut() {
  await openScreen('Main', { screen: 'Settings' });
  await pressControl('Sign out');
}

describe("the phone's calendar", () => {
  async function renderConnectedApp() {
    const app = await renderArtistApp();
    await openScreen('CalendarConnections');
    await pressControl('Connect Apple Calendar');
    await screen.findByText(/^Last synced/);
    return app;
  }

  it('receives the appointments when it is connected', async () => {
    const app = await renderConnectedApp();
    expect(app.listEventTitles()).toEqual(['Dentist', 'Priya: Refill']);
  });

  it('stores the id of each event on its appointment', async () => {
    const { api, device } = await renderConnectedApp();
    const event = device.getState().calendarEvents.find(({ title }) => title === 'Priya: Refill');
    expect(api.state.listRecords('appointments')).toMatchObject([
      { externalEventIds: { device: event?.id ?? 'no event' } },
    ]);
  });

  it('sends the id of an event once', async () => {
    const app = await renderConnectedApp();
    await pressControl('Sync now');
    expect(app.listRequests('PATCH /appointments/{id}')).toHaveLength(1);
  });

  it('uploads the times of personal events, and nothing else', async () => {
    const app = await renderConnectedApp();
    await app.runBackgroundFetch();
    const uploads = app.listRequests('PUT /calendars/devices/{id}');
    expect(uploads.map(({ body }) => body)).toEqual(Array(2).fill({ busyBlocks: [RANGE] }));
  });

  it('loses the event of an appointment that was cancelled in the background', async () => {
    const app = await renderConnectedApp();
    app.cancelAppointment();
    await app.runBackgroundFetch();
    expect(app.listEventTitles()).toEqual(['Dentist']);
  });

  it('stops blocking bookings when its permission is withdrawn', async () => {
    const app = await renderConnectedApp();
    app.device.setState({ calendarPermission: 'blocked' });
    await app.runBackgroundFetch();
    expect(screen.getByText('Access removed')).toBeOnTheScreen();
    expect(app.listRequests('DELETE /calendars/devices/{id}')).toHaveLength(1);
  });

  it('keeps only personal events after sign-out', async () => {
    const app = await renderConnectedApp();
    await signOut();
    await waitFor(() => expect(app.listEventTitles()).toEqual(['Dentist']));
  });

  it('stays disconnected, and points to Settings, when access is refused', async () => {
    const app = await renderArtistApp();
    app.device.setState({ permissionAnswer: 'blocked' });
    await openScreen('CalendarConnections');
    await pressControl('Connect Apple Calendar');
    expect(await screen.findByText(/needs full calendar access/)).toBeOnTheScreen();
    expect(app.listRequests('PUT /calendars/devices/{id}')).toEqual([]);
  });
});

describe('Google Calendar', () => {
  async function connectGoogle(returnUrl: string | null) {
    const app = await renderArtistApp({ openAuthSession: async () => returnUrl });
    await openScreen('CalendarConnections');
    await pressControl('Connect Google Calendar');
    return app;
  }

  it('is connected with the code from the return link', async () => {
    const app = await connectGoogle('lashline://google-calendar?code=4%2Fabc&state=xyz');
    await screen.findByText('Connected');
    expect(app.listRequests('PUT /calendars/google')).toMatchObject([
      { body: { code: '4/abc', state: 'xyz' } },
    ]);
  });

  it('stays disconnected when the browser is closed', async () => {
    const app = await connectGoogle(null);
    await screen.findByText("Google Calendar wasn't connected.");
    expect(app.listRequests('PUT /calendars/google')).toEqual([]);
  });

  it('shows a failed sync', async () => {
    const app = await connectGoogle('lashline://google-calendar?code=abc&state=xyz');
    app.api.handlers['POST /calendars/google/sync'] = () => {
      throw new ApiRefusal(424, 'google_unavailable', "Google didn't answer.");
    };
    await pressControl('Sync now');
    expect(await screen.findByText(/Google didn't answer/)).toBeOnTheScreen();
  });
});

test('signing out deletes the temporary copies of photos', async () => {
  const deleteTemporaryFiles = jest.fn(async () => {});
  await renderArtistApp({ deleteTemporaryFiles });
  await signOut();
  await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1));
});

test('an expired session deletes the temporary copies of photos', async () => {
  const deleteTemporaryFiles = jest.fn(async () => {});
  const app = await renderArtistApp({ deleteTemporaryFiles });
  app.api.handlers['GET /sync'] = () => {
    throw new ApiRefusal(401, 'unauthorized', 'Sign in again.');
  };
  await app.runBackgroundFetch();
  await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1));
});

describe('reminders', () => {
  async function switchReminders(isOn: boolean) {
    await fireEventAsync(screen.getByLabelText('Appointment reminders'), 'valueChange', isOn);
  }

  async function renderAppWithReminders() {
    const app = await renderArtistApp();
    await openScreen('Notifications');
    await switchReminders(true);
    await waitFor(() => expect(app.listReminders()).toHaveLength(1));
    return app;
  }

  it('are scheduled for each chosen lead time', async () => {
    const app = await renderAppWithReminders();
    await pressControl('2 hours');
    await waitFor(() =>
      expect(app.listReminders().map(({ timestamp }) => timestamp)).toEqual([
        START_TIME - 2 * HOUR_MS,
        START_TIME - 30 * MINUTE_MS,
      ]),
    );
  });

  it('open their appointment when tapped', async () => {
    const app = await renderAppWithReminders();
    await act(async () => app.device.setState({ tappedNotification: app.listReminders()[0] }));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Appointment',
      params: { appointmentId: app.api.state.listRecords('appointments')[0]?.id },
    });
  });

  it('are cancelled when they are switched off', async () => {
    const app = await renderAppWithReminders();
    await switchReminders(false);
    await waitFor(() => expect(app.listReminders()).toEqual([]));
  });

  it('are cancelled with their appointment', async () => {
    const app = await renderAppWithReminders();
    app.cancelAppointment();
    await app.runBackgroundFetch();
    expect(app.listReminders()).toEqual([]);
  });

  it('are cancelled on sign-out', async () => {
    const app = await renderAppWithReminders();
    await signOut();
    await waitFor(() => expect(app.listReminders()).toEqual([]));
  });

  it('are cancelled when the role changes to DIY', async () => {
    const app = await renderAppWithReminders();
    await openScreen('Profile');
    await pressControl(/my own lashes/i);
    await pressControl('Save');
    await waitFor(() => expect(app.listReminders()).toEqual([]));
  });
});
