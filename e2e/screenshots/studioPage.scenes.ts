import {
  API_URL,
  createEmailAddress,
  createWallPhoto,
  getButton,
  getText,
  loadPortrait,
  waitForMail,
} from '../fixtures';
import {
  bookOnPage,
  chooseTime,
  fillConsultation,
  getTimeOption,
  publishStudio,
  submitBooking,
  uploadEyePhoto,
} from '../support/studio';
import { scene } from './scene';
import { LONG_DETAILS, publishSampleStudio } from './studioSample';

const FULL_PAGE = { fullPage: true };

scene('studio page, from arrival to a lost race', async ({ page, artist, capture }) => {
  const studio = await publishSampleStudio(artist);
  await page.goto(studio.url);
  await capture('page-studio-top');
  await submitBooking(page);
  await capture('page-studio-field-errors');

  await fillConsultation(page);
  await uploadEyePhoto(page, await createWallPhoto());
  await getText(page, 'No eye found').waitFor();
  await capture('page-studio-no-eye');
  await page.route('**/analyses', async (route) => {
    await capture('page-studio-analysing');
    await route.continue();
  });
  await uploadEyePhoto(page, await loadPortrait());
  await page
    .getByRole('group', { name: 'Styles that suit you' })
    .getByRole('radio')
    .first()
    .check();
  await capture('page-studio-analysis', FULL_PAGE);

  await getButton(page, 'Continue to times').click();
  await chooseTime(page, '10:00');
  await capture('page-studio-ready', FULL_PAGE);
  await bookOnPage(await page.context().newPage(), studio);
  await submitBooking(page);
  await getText(page, 'just taken').waitFor();
  await capture('page-studio-slot-taken');
  await page.context().setOffline(true);
  await getTimeOption(page, '11:00').check();
  await submitBooking(page);
  await capture('page-studio-offline');
});

scene('studio page on a desktop', async ({ browser, artist, capture }) => {
  const studio = await publishSampleStudio(artist);
  const page = await browser.newPage({ viewport: { width: 1280, height: 900 }, hasTouch: false });
  await page.goto(studio.url);
  await capture('page-desktop-top', { page });
  await fillConsultation(page);
  await chooseTime(page, '10:00');
  await capture('page-desktop-times', { page });
  await submitBooking(page);
  await page.waitForURL(/\/booking\//);
  await capture('page-desktop-booked', { page });
  await page.close();
});

scene('closed, fully booked and unknown studio pages', async ({ page, artist, capture }) => {
  const closed = await publishStudio(artist, {
    details: LONG_DETAILS,
    availability: { acceptingBookings: false },
  });
  await page.goto(closed.studio.url);
  await capture('page-studio-closed', FULL_PAGE);
  await page.goto((await publishStudio(artist, { availability: { weekly: [] } })).studio.url);
  await getText(page, 'no free times').scrollIntoViewIfNeeded();
  await capture('page-studio-no-times');
  await page.goto(`${API_URL}/book/no-such-studio`);
  await capture('page-studio-unknown');
});

scene('booking pages and appointment mails', async ({ page, artist, capture }) => {
  const email = await bookOnPage(page, await publishSampleStudio(artist));
  await capture('page-booking-confirmed', FULL_PAGE);
  await page.getByRole('link', { name: 'Move booking' }).click();
  await getTimeOption(page, '14:00').check();
  await capture('page-booking-move', FULL_PAGE);
  await getButton(page, 'Move to this time').click();
  await getButton(page, 'Cancel booking').click();
  await capture('page-booking-cancel-dialog');
  await getButton(page, 'Yes, cancel').click();
  await getText(page, 'Book again').waitFor();
  await capture('page-booking-cancelled');

  await page.goto('about:blank');
  for (const [party, recipient] of Object.entries({ client: email, artist: artist.user.email })) {
    for (const subject of ['Confirmed', 'Moved', 'Cancelled']) {
      await page.setContent((await waitForMail(recipient ?? '', new RegExp(`^${subject}`))).html);
      await capture(`mail-${party}-${subject.toLowerCase()}`, FULL_PAGE);
    }
  }
});

scene('reminder mail', async ({ page, artist, capture }) => {
  const { service } = await publishStudio(artist, { details: LONG_DETAILS });
  const email = createEmailAddress('priya');
  const client = await artist.addRecord('clients', { name: 'Priya Nair', email });
  // The reminder is due 24 hours before the start, which is in a few seconds.
  const start = new Date(Date.now() + 24 * 3600_000 + 5000).toISOString();
  await artist.request('POST', '/appointments', {
    clientId: client.id,
    serviceId: service.id,
    start,
  });
  await page.setContent((await waitForMail(email, /^Reminder/)).html);
  await capture('mail-client-reminder', FULL_PAGE);
});
