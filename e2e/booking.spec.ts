import { formatDate } from '../src/utils/dateTime';
import {
  createEmailAddress,
  expect,
  getButton,
  getText,
  openApp,
  openScreen,
  selectTab,
  test,
  type TestAccount,
  waitForMail,
} from './fixtures';
import { addAppointment, getNextWeekDate, getNextWeekTimestamp } from './support/booking';
import { addService, getTimeOption, listAppointments, publishStudio } from './support/studio';
import { moveFingers } from './support/touch';

const FRIDAY_INDEX = 4;
const FRIDAY = getNextWeekDate(FRIDAY_INDEX);
const FRIDAY_HOURS = { weekly: [{ weekday: 5, start: '09:00', end: '17:00' }] };

async function arrangeFridayAppointment(artist: TestAccount) {
  const { service } = await publishStudio(artist, { availability: FRIDAY_HOURS });
  const email = createEmailAddress('priya');
  const client = await artist.addRecord('clients', { name: 'Priya Nair', email });
  const start = getNextWeekTimestamp(FRIDAY_INDEX, '15:00');
  const { id } = await addAppointment(artist, {
    clientId: client.id,
    serviceId: service.id,
    start,
  });
  return { appointmentId: id, email };
}

test('an artist without hours books a client by tapping a time in the calendar', async ({
  page,
  artist,
}) => {
  await addService(artist, 'Volume full set', 120);
  const email = createEmailAddress('priya');
  await artist.addRecord('clients', { name: 'Priya Nair', email });
  await openApp(page, artist);
  await selectTab(page, 'Calendar');
  await getButton(page, 'Next week').click();

  await getButton(page, `Book ${formatDate(FRIDAY)} at 11:00`).click();
  await getButton(page, 'Choose a client').click();
  await getButton(page.getByRole('dialog'), /^Priya Nair/).click();
  await getButton(page, 'Book this time').click();

  await expect(getButton(page, /^Priya Nair, Volume full set, .*11:00, Confirmed$/)).toBeVisible();
  expect((await waitForMail(email)).text).toMatch(/11:00.*London/s);
});

test('the calendar scrolls to a late booking on a small phone', async ({ page, artist }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.setSystemTime(getNextWeekTimestamp(0, '08:00'));
  const { appointmentId } = await arrangeFridayAppointment(artist);
  await openApp(page, artist);
  await selectTab(page, 'Calendar');
  await openScreen(page, 'Booking', { appointmentId });

  await getTimeOption(page, '16:00').click();
  await getButton(page, 'Move to this time').click();

  await expect(getButton(page, /^Priya Nair, .*16:00, Confirmed$/)).toBeInViewport({ ratio: 0.99 });
});

test('a swipe on the calendar shows the next week', async ({ page, artist }) => {
  await arrangeFridayAppointment(artist);
  await openApp(page, artist);
  await selectTab(page, 'Calendar');
  await getButton(page, 'Show').waitFor();

  await moveFingers(page, [
    { x: 300, y: 330 },
    { x: 100, y: 330 },
  ]);

  await expect(getButton(page, /^Priya Nair, .*15:00, Confirmed$/)).toBeVisible();
});

test('rescheduling and then cancelling tells the client each time', async ({ page, artist }) => {
  const { appointmentId, email } = await arrangeFridayAppointment(artist);
  await openApp(page, artist);
  await openScreen(page, 'Appointment', { appointmentId });

  await getButton(page, 'Reschedule').click();
  await getTimeOption(page, '10:00').click();
  await getButton(page, 'Move to this time').click();
  await expect(getText(page, /10:00–11:00/)).toBeVisible();
  await waitForMail(email, /moved|rescheduled|new time/i);
  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(getButton(page, 'Book again')).toBeVisible();
  await waitForMail(email, /cancelled/i);
});

test('shorter hours name the appointment that they leave out, and keep it', async ({
  page,
  artist,
}) => {
  await arrangeFridayAppointment(artist);
  await openApp(page, artist);
  await openScreen(page, 'Availability');
  await getButton(page, /^Friday, 09:00/).click();
  await page.getByLabel('End', { exact: true }).fill('13:00');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save availability').click();
  const conflictSheet = page.getByRole('dialog', { name: 'Clashes with 1 booking' });
  await expect(conflictSheet).toContainText('Priya Nair');
  await getButton(conflictSheet, 'Save anyway').click();

  await expect(getText(page, 'Availability saved')).toBeVisible();
  expect(await artist.request('GET', '/availability')).toMatchObject({
    weekly: [{ weekday: 5, start: '09:00', end: '13:00' }],
  });
  expect(await listAppointments(artist)).toMatchObject([{ status: 'confirmed' }]);
});
