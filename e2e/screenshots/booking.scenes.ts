import type { Appointment, Look } from '../../src/types/api.generated';
import { formatDate } from '../../src/utils/dateTime';
import {
  createEmailAddress,
  expect,
  getButton,
  getText,
  loadPortrait,
  openApp,
  openScreen,
  refuseMail,
  selectTab,
} from '../fixtures';
import { addAppointment, getNextWeekDate, getNextWeekTimestamp } from '../support/booking';
import {
  chooseTime,
  fillConsultation,
  getTimeOption,
  listAppointments,
  publishStudio,
  submitBooking,
  uploadEyePhoto,
} from '../support/studio';
import { arrangeSampleWeek } from './bookingSample';
import { scene, scrollScreen } from './scene';
import { publishSampleStudio } from './studioSample';

scene('calendar of a new artist', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await selectTab(page, 'Calendar');
  await capture('calendar-empty');
  await getButton(page, 'New booking').click();
  await capture('booking-no-service');
  await getButton(page, 'Back').click();
  await getButton(page, 'Set hours').click();
  await capture('availability-suggested');
});

scene('calendar and availability before the first sync', async ({ page, artist, capture }) => {
  await page.route(/\/sync\b/, () => undefined);
  await openApp(page, artist, { waitsForSync: false });
  await selectTab(page, 'Calendar');
  await capture('calendar-loading');
  await getButton(page, 'Availability').click();
  await capture('availability-loading');
  await page.context().setOffline(true);
  await capture('availability-not-loaded');
  await getButton(page, 'Back').click();
  await capture('calendar-not-loaded');
});

scene('calendar week', async ({ page, artist, capture }) => {
  await arrangeSampleWeek(page, artist);
  await openApp(page, artist);
  await selectTab(page, 'Calendar');
  await capture('calendar-week');
  await getButton(page, formatDate(getNextWeekDate(1))).click();
  await capture('calendar-day');
  await getButton(page, 'Close').click();
  await getButton(page, 'Next week').click();
  await capture('calendar-time-off');
  await getButton(page, /go to a date/).click();
  await capture('calendar-month');
  await getButton(page, 'Close').click();
  await getButton(page, 'Today').click();
  await page.context().setOffline(true);
  await capture('calendar-offline');
});

scene('calendar with bookings in time off', async ({ page, artist, capture }) => {
  const timeOff = [{ from: getNextWeekDate(7), to: getNextWeekDate(9) }];
  const { service } = await publishStudio(artist, { availability: { timeOff } });
  const { id: clientId } = await artist.addRecord('clients', { name: 'Nora Lind' });
  const start = getNextWeekTimestamp(8, '11:00');
  await addAppointment(artist, { clientId, serviceId: service.id, start });
  await openApp(page, artist);
  await openScreen(page, 'Main', { screen: 'Calendar', params: { date: getNextWeekDate(7) } });
  await capture('calendar-time-off-bookings');
  await getButton(page, 'Review').click();
  await capture('calendar-time-off-list');
  await getButton(page.getByRole('dialog'), /^Nora Lind/).click();
  await capture('appointment-time-off');
});

scene('appointment', async ({ page, artist, capture }) => {
  const [lookId] = (await publishSampleStudio(artist)).showcaseLookIds;
  const { confirmed, requested, done, cancelled, flagged } = await arrangeSampleWeek(page, artist);
  const { clientId } = confirmed;
  const look = await artist.request<Look>('GET', `/looks/${lookId}`);
  await artist.put(`/looks/${lookId}`, { ...look, clientId, updatedAt: new Date().toISOString() });
  const map = await artist.addRecord('maps', {
    clientId,
    name: 'Soft squirrel',
    eyeShape: 'almond',
    method: 'extensions',
    zones: [7, 8, 10, 12, 15, 14, 11].map((lengthMm, index) => ({
      index: index + 1,
      lengthMm,
      curl: 'CC',
      thicknessMm: 0.07,
    })),
  });
  await artist.request('PATCH', `/appointments/${confirmed.id}`, { lookId, mapId: map.id });
  await openApp(page, artist);
  await openScreen(page, 'Booking', { clientId, lookId, mapId: map.id });
  await capture('booking-look-and-map');
  await getButton(page, 'Back').click();

  for (const [name, { id }] of Object.entries({ requested, done, cancelled, flagged, confirmed })) {
    await openScreen(page, 'Appointment', { appointmentId: id });
    await capture(`appointment-${name}`);
  }
  await getButton(page, 'Change the look or map').click();
  await capture('appointment-look-and-map');
  await getButton(page, 'Close').click();
  await page.getByLabel('Notes').fill('Sensitive to tape, use gel pads.');
  await scrollScreen(page);
  await capture('appointment-notes');
  await getButton(page, 'Cancel booking').click();
  await capture('appointment-cancel');
  await getButton(page, 'Keep it').click();
  await page.context().setOffline(true);
  await capture('appointment-offline');
});

scene('appointment with a failed mail', async ({ page, artist, capture }) => {
  const { bookClient, volume } = await arrangeSampleWeek(page, artist);
  const email = createEmailAddress('tess');
  await refuseMail(email);
  const { id } = await bookClient('Tess Hale', volume, getNextWeekTimestamp(7, '09:00'), { email });
  await openApp(page, artist);
  await openScreen(page, 'Appointment', { appointmentId: id });
  await expect(getButton(page, 'Resend')).toBeVisible({ timeout: 40_000 });
  await capture('appointment-failed-mail');
});

scene('appointment from the studio page', async ({ page, artist, capture }) => {
  const { studio } = await publishStudio(artist);
  await page.goto(studio.url);
  await fillConsultation(page);
  await uploadEyePhoto(page, await loadPortrait());
  await page
    .getByRole('group', { name: 'Styles that suit you' })
    .getByRole('radio')
    .first()
    .check();
  await chooseTime(page, '10:00');
  await submitBooking(page);
  await page.waitForURL(/\/booking\//);
  const [{ id }] = (await listAppointments(artist)) as [Appointment];
  await openApp(page, artist);
  await openScreen(page, 'Appointment', { appointmentId: id });
  await capture('appointment-studio');
});

scene('booking', async ({ page, artist, capture }) => {
  const { confirmed, flagged } = await arrangeSampleWeek(page, artist);
  await openApp(page, artist);
  await openScreen(page, 'Booking', { date: getNextWeekDate(2) });
  await capture('booking-new');
  await getButton(page, 'Choose a client').click();
  await getButton(page.getByRole('dialog'), /^Alexandria/).click();
  await getTimeOption(page, '11:00').click();
  await scrollScreen(page, 280);
  await capture('booking-slot');
  await getButton(page, 'Another time').click();
  await page.getByLabel('Start time').fill('19:00');
  await scrollScreen(page);
  await capture('booking-another-time');
  await getButton(page, 'Book this time').click();
  await capture('booking-warning');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await openScreen(page, 'Booking', { appointmentId: flagged.id });
  await getButton(page, /^Sunday/).click();
  await capture('booking-reschedule');
  await getButton(page, 'Back').click();

  await page.route('**/slots?*', () => {});
  await openScreen(page, 'Booking', { appointmentId: confirmed.id });
  await capture('booking-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(true);
  await getText(page, 'Needs a connection.').first().waitFor();
  await capture('booking-offline');
});

scene('availability', async ({ page, artist, capture }) => {
  await arrangeSampleWeek(page, artist);
  await openApp(page, artist);
  await openScreen(page, 'Availability');
  await capture('availability');
  await getButton(page, /^Friday/).click();
  await capture('availability-day');
  await page.getByLabel('End', { exact: true }).fill('12:00');
  await capture('availability-day-error');
  await page.getByLabel('End', { exact: true }).fill('16:00');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add time off').click();
  await page
    .getByRole('dialog')
    .getByLabel(formatDate(getNextWeekDate(2)))
    .click();
  await page
    .getByRole('dialog')
    .getByLabel(formatDate(getNextWeekDate(3)))
    .click();
  await capture('availability-time-off');
  await getButton(page, 'Add 2 days off').click();
  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search for a city or country').fill('usa');
  await capture('availability-time-zone');
  await getButton(page, 'Close').click();
  await capture('availability-rules');
  await getButton(page, 'Save availability').click();
  await capture('availability-conflicts');
});
