import { randomUUID } from 'node:crypto';
import { connectGoogleAccount } from '../../server/dev/google/testAccount';
import { addDays, convertToTimestamp, getToday } from '../../src/utils/dateTime';
import { API_URL, getButton, getText, openApp, openScreen } from '../fixtures';
import { setDeviceState } from '../previewDevice';
import { publishStudio, STUDIO_TIME_ZONE } from '../support/studio';
import { scene, scrollScreen } from './scene';

const CLIENT_NAMES = ['Priya Nair', 'Alexandria Featherstonehaugh-Okonkwo', 'Mei Tanaka'];

scene('calendar connections', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await openScreen(page, 'CalendarConnections');
  await capture('connections-none');

  const google = await connectGoogleAccount(API_URL, artist.token);
  await getButton(page, 'Connect Phone calendar').click();
  await capture('connections-connected');

  await getButton(page, 'Disconnect Google Calendar').click();
  await capture('connections-disconnect');
  await getButton(page.getByRole('alertdialog'), 'Cancel').click();

  await artist.request('PUT', `/calendars/devices/${randomUUID()}`, { busyBlocks: [] });
  await google.setState({ fault: { method: 'GET', status: 500, reason: 'backendError' } });
  await getButton(page, 'Sync now').click();
  await getText(page, 'Other phones').waitFor();
  await scrollScreen(page);
  await capture('connections-sync-failed');

  await google.setState({ tokens: [] });
  await setDeviceState(page, { calendarPermission: 'blocked' });
  await getButton(page, 'Sync now').click();
  await scrollScreen(page, -10_000);
  await capture('connections-revoked');

  await page.context().setOffline(true);
  await capture('connections-offline');
});

scene('calendar connections while loading', async ({ page, artist, capture }) => {
  await page.route(`${API_URL}/calendars`, () => {});
  await openApp(page, artist);
  await openScreen(page, 'CalendarConnections');
  await capture('connections-loading');

  await page.context().setOffline(true);
  await capture('connections-error');
});

scene('notifications', async ({ page, artist, capture }) => {
  const { service } = await publishStudio(artist);
  for (const [index, name] of CLIENT_NAMES.entries()) {
    const client = await artist.addRecord('clients', { name });
    const date = addDays(getToday(STUDIO_TIME_ZONE), index + 1);
    await artist.request('POST', '/appointments', {
      clientId: client.id,
      serviceId: service.id,
      start: convertToTimestamp(date, '10:00', STUDIO_TIME_ZONE),
    });
  }
  await openApp(page, artist);
  await openScreen(page, 'Notifications');
  await capture('notifications-off');

  await page.getByRole('switch', { name: 'Appointment reminders' }).click();
  await capture('notifications-on');
});

scene('notifications without appointments', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await openScreen(page, 'Notifications');
  await page.getByRole('switch', { name: 'Appointment reminders' }).click();
  await capture('notifications-empty');
});

scene('notifications refused', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await setDeviceState(page, { notificationPermission: 'blocked' });
  await openScreen(page, 'Notifications');
  await capture('notifications-blocked');
});

scene("Google's callback page", async ({ page, capture }) => {
  await page.goto(`${API_URL}/calendars/google/callback?code=code&state=state`);
  await capture('connections-callback');
});
