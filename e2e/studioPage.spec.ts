import AxeBuilder from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';
import { connectGoogleAccount } from '../server/dev/google/testAccount';
import type { Consultation } from '../src/types/api.generated';
import { convertToTimestamp } from '../src/utils/dateTime';
import {
  API_URL,
  createWallPhoto,
  expect,
  getButton,
  getText,
  loadPortrait,
  openApp,
  openScreen,
  refuseMail,
  test,
  waitForMail,
} from './fixtures';
import {
  addService,
  bookOnPage,
  chooseDay,
  chooseTime,
  fillConsultation,
  getTimeOption,
  listAppointments,
  publishStudio,
  STUDIO_TIME_ZONE,
  submitBooking,
  uploadEyePhoto,
} from './support/studio';

const SLOT_TAKEN_MESSAGE = 'That time was just taken—pick another.';

function getConfirmation(page: Page) {
  return page.getByRole('heading', { name: "You're booked in" });
}

async function deferUploadUntilSubmit(page: Page, handleUpload: (route: Route) => Promise<void>) {
  await page.route('**/analyses', async (route) => {
    await getButton(page, 'Sending photo…').waitFor();
    await handleUpload(route);
  });
}

async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

test('a time that has an appointment is not offered', async ({ page, artist }) => {
  const { studio, service } = await publishStudio(artist);
  await page.goto(studio.url);
  const start = convertToTimestamp(await chooseDay(page), '10:00', STUDIO_TIME_ZONE);
  const client = await artist.addRecord('clients', { name: 'Isla Reid' });
  await artist.request('POST', '/appointments', {
    clientId: client.id,
    serviceId: service.id,
    start,
  });

  await page.reload();
  await chooseDay(page);

  await expect(page.getByRole('radiogroup', { name: /^Times on/ }).locator('label')).toHaveText([
    '09:00',
    '11:00',
    '12:00',
    '13:00',
    '14:00',
    '15:00',
    '16:00',
  ]);
});

test('of two browsers that book one time, one succeeds and the other is told', async ({
  browser,
  artist,
}) => {
  const { studio } = await publishStudio(artist);
  const pages = await Promise.all(
    ['Priya Nair', 'Mei Tanaka'].map(async (name) => {
      const page = await (await browser.newContext()).newPage();
      await page.goto(studio.url);
      await fillConsultation(page, name);
      await chooseTime(page, '10:00');
      return page;
    }),
  );

  await Promise.all(pages.map(submitBooking));
  for (const page of pages) {
    await expect(getConfirmation(page).or(page.getByText(SLOT_TAKEN_MESSAGE))).toBeVisible();
  }

  const [loser, ...otherLosers] = pages.filter((page) => page.url() === studio.url);
  if (!loser) throw new Error('Expected one page to remain on the booking form');
  expect(otherLosers).toHaveLength(0);
  expect(await listAppointments(artist)).toHaveLength(1);
  await expect(getTimeOption(loser, '10:00')).toHaveCount(0);
  // The form is intact, so choosing another time is enough.
  await getTimeOption(loser, '11:00').check();
  await submitBooking(loser);
  await expect(getConfirmation(loser)).toBeVisible();
  await Promise.all(pages.map((page) => page.context().close()));
});

test('a booking mails both parties and reaches the connected calendar', async ({
  page,
  artist,
}) => {
  const { studio } = await publishStudio(artist);
  const google = await connectGoogleAccount(API_URL, artist.token);

  const email = await bookOnPage(page, studio);

  const mails = await Promise.all(
    [email, artist.user.email ?? ''].map((recipient) => waitForMail(recipient, /^Confirmed/)),
  );
  for (const { text } of mails) expect(text).toContain('10:00–11:00, London time');
  await expect.poll(google.listEvents).toMatchObject([{ summary: 'Priya Nair: Classic full set' }]);
});

test('a booking stands when mail fails three times, and the app shows a banner', async ({
  page,
  artist,
}) => {
  const { studio } = await publishStudio(artist);
  await page.goto(studio.url);
  await refuseMail(await fillConsultation(page));
  await refuseMail(artist.user.email ?? '');
  await chooseTime(page, '10:00');

  await submitBooking(page);

  await expect(getConfirmation(page)).toBeVisible();
  const failedLog = { state: 'failed', attempts: 3 };
  await expect
    .poll(() => listAppointments(artist), { timeout: 60_000 })
    .toMatchObject([{ status: 'confirmed', emailLogs: [failedLog, failedLog] }]);
  const [appointment] = await listAppointments(artist);
  await openApp(page, artist);
  await openScreen(page, 'Appointment', { appointmentId: appointment?.id ?? '' });
  await expect(getButton(page, 'Resend')).toBeVisible();
});

test('a visitor books a style drawn on their own eyes', async ({ page, artist }) => {
  await page.goto((await publishStudio(artist)).studio.url);
  await fillConsultation(page);

  await uploadEyePhoto(page, await loadPortrait());
  const recommendations = page.getByRole('group', { name: 'Styles that suit you' });
  await expect(recommendations.getByRole('radio')).toHaveCount(3);
  await expect(recommendations.locator('img').last()).toHaveJSProperty('naturalWidth', 1040);
  await recommendations.getByRole('radio').last().check();
  const styleId = await recommendations.getByRole('radio').last().inputValue();
  await expectNoAxeViolations(page);
  await chooseTime(page, '10:00');
  await submitBooking(page);

  await expect(getConfirmation(page)).toBeVisible();
  const [appointment] = await listAppointments(artist);
  expect(
    await artist.request<Consultation>('GET', `/consultations/${appointment?.consultationId}`),
  ).toMatchObject({ status: 'submitted', styleId, analysisId: expect.any(String) });
});

test('a booking waits for a photo that is still uploading', async ({ page, artist }) => {
  await page.goto((await publishStudio(artist)).studio.url);
  await deferUploadUntilSubmit(page, (route) => route.continue());
  await fillConsultation(page);
  await uploadEyePhoto(page, await loadPortrait());
  await chooseTime(page, '10:00');

  await submitBooking(page);

  await expect(getConfirmation(page)).toBeVisible();
  const [appointment] = await listAppointments(artist);
  expect(
    await artist.request<Consultation>('GET', `/consultations/${appointment?.consultationId}`),
  ).toMatchObject({ photoId: expect.any(String) });
});

test('a photo lost during the booking is reported, and a second tap books', async ({
  page,
  artist,
}) => {
  await page.goto((await publishStudio(artist)).studio.url);
  await deferUploadUntilSubmit(page, (route) => route.abort());
  await fillConsultation(page);
  await uploadEyePhoto(page, await createWallPhoto());
  await chooseTime(page, '10:00');

  await submitBooking(page);
  await expect(getText(page, "Your photo wasn't sent.")).toBeVisible();
  await submitBooking(page);

  await expect(getConfirmation(page)).toBeVisible();
});

test('a failed analysis does not block the booking', async ({ page, artist }) => {
  await page.goto((await publishStudio(artist)).studio.url);
  await fillConsultation(page);

  await uploadEyePhoto(page, await createWallPhoto());
  await expect(getText(page, 'No eye found—use a front-facing, well-lit photo.')).toBeVisible();
  await chooseTime(page, '10:00');
  await submitBooking(page);

  await expect(getConfirmation(page)).toBeVisible();
});

test('choosing a longer service drops the times that no longer fit', async ({ page, artist }) => {
  const { studio } = await publishStudio(artist);
  await addService(artist, 'Volume full set', 120);
  await page.goto(studio.url);
  await chooseTime(page, '16:00');

  await page.getByRole('radio', { name: /Volume full set/ }).check();

  await expect(getTimeOption(page, '16:00')).toHaveCount(0);
  await expect(getText(page, 'No time picked')).toBeVisible();
});

test('a visitor books with the keyboard alone', async ({ page, artist }) => {
  await page.goto((await publishStudio(artist)).studio.url);
  async function pressTabUntilFocused(selector: string) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.locator(`${selector}:focus`).count()).toBe(1);
    }).toPass({ intervals: [0], timeout: 15_000 });
  }

  await pressTabUntilFocused('#name');
  await page.keyboard.type('Priya Nair');
  await pressTabUntilFocused('#email');
  await page.keyboard.type('priya.keyboard@example.com');
  await pressTabUntilFocused('[name=date]');
  await page.keyboard.press('ArrowRight');
  await pressTabUntilFocused('[name=start]');
  await page.keyboard.press('Space');
  await pressTabUntilFocused('#submit-button');
  await page.keyboard.press('Enter');

  await expect(getConfirmation(page)).toBeVisible();
});

test('Enter in the name field moves to the address and submits nothing', async ({
  page,
  artist,
}) => {
  await page.goto((await publishStudio(artist)).studio.url);

  await page.getByLabel('Your name').press('Enter');

  await expect(page.getByLabel('E-mail')).toBeFocused();
  await expect(getText(page, 'Enter your name.')).toHaveCount(0);
});

test('the link in the mail moves the booking', async ({ page, artist }) => {
  const email = await bookOnPage(page, (await publishStudio(artist)).studio);
  await page.setContent((await waitForMail(email)).html);
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: 'Move or cancel' }).click();

  await page.getByRole('link', { name: 'Move booking' }).click();
  await getTimeOption(page, '14:00').check();
  await expectNoAxeViolations(page);
  await getButton(page, 'Move to this time').click();

  await expect(getText(page, '14:00–15:00, London time')).toBeVisible();
});

test('a visitor cancels after confirming', async ({ page, artist }) => {
  await bookOnPage(page, (await publishStudio(artist)).studio);
  await expectNoAxeViolations(page);

  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
  expect(await listAppointments(artist)).toMatchObject([{ status: 'cancelled' }]);
});

test('axe finds nothing on the closed and unknown pages', async ({ page, artist }) => {
  const { studio } = await publishStudio(artist, { availability: { acceptingBookings: false } });

  for (const url of [studio.url, `${API_URL}/book/no-such-studio`]) {
    await page.goto(url);
    await expectNoAxeViolations(page);
  }
});
