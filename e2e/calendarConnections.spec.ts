import type { Page } from '@playwright/test';
import { addDays, convertToTimestamp, getToday, getWeekDates } from '../src/utils/dateTime';
import { API_URL, expect, getButton, openApp, openScreen, test } from './fixtures';
import { getDeviceState, setDeviceState } from './previewDevice';
import { publishStudio, STUDIO_TIME_ZONE } from './support/studio';

const MONDAY = getWeekDates(addDays(getToday(STUDIO_TIME_ZONE), 14))[0] ?? '';

const getMondayTimestamp = (time: string) => convertToTimestamp(MONDAY, time, STUDIO_TIME_ZONE);

const getCard = (page: Page, name: string) => page.getByRole('group', { name });

test('Google Calendar is connected through consent, and disconnected', async ({ page, artist }) => {
  await openApp(page, artist);
  await openScreen(page, 'CalendarConnections');

  await getButton(page, 'Connect Google Calendar').click();
  await expect(getCard(page, 'Google Calendar')).toContainText('Last synced: Today');

  await getButton(page, 'Disconnect Google Calendar').click();
  await getButton(page.getByRole('alertdialog'), 'Disconnect').click();
  await expect(getCard(page, 'Google Calendar')).toContainText('Not connected');
});

test("the phone's calendar receives appointments, and its events block studio slots", async ({
  page,
  artist,
}) => {
  const { studio, service } = await publishStudio(artist);
  const client = await artist.addRecord('clients', { name: 'Priya Nair' });
  await artist.request('POST', '/appointments', {
    clientId: client.id,
    serviceId: service.id,
    start: getMondayTimestamp('09:00'),
  });
  await openApp(page, artist);
  const startTime = Date.parse(getMondayTimestamp('10:00'));
  const endTime = Date.parse(getMondayTimestamp('16:00'));
  await setDeviceState(page, {
    calendarEvents: [{ id: '1', title: 'Wedding', notes: '', startTime, endTime, isBusy: true }],
  });
  await openScreen(page, 'CalendarConnections');

  await getButton(page, 'Connect Phone calendar').click();
  await expect(getCard(page, 'Phone calendar')).toContainText('Last synced: Today');

  expect((await getDeviceState(page)).calendarEvents).toMatchObject([
    { title: 'Wedding' },
    { title: 'Priya Nair: Classic full set' },
  ]);
  const response = await page.request.get(`${API_URL}/public/studio/${studio.slug}/slots`, {
    params: { serviceId: service.id, from: MONDAY, to: MONDAY },
  });
  expect((await response.json()).slots).toMatchObject([{ start: getMondayTimestamp('16:00') }]);
});
