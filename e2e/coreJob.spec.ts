import type { Page } from '@playwright/test';
import {
  API_URL,
  createEmailAddress,
  expect,
  getButton,
  loadPortrait,
  openApp,
  selectTab,
  test,
  TEST_PASSWORD,
  waitForMail,
} from './fixtures';
import { setCameraPhoto } from './previewDevice';
import { chooseTime, fillConsultation, submitBooking } from './support/studio';
import { moveFingers } from './support/touch';

async function signUpArtist(page: Page, email: string) {
  await openApp(page);
  await getButton(page, 'Create account').click();
  await page.getByRole('radio', { name: 'Lash artist' }).click();
  await page.getByLabel('Your name').fill('Maya Reid');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Get started').click();
}

async function analyzeEyes(page: Page) {
  await setCameraPhoto(page, await loadPortrait());
  await getButton(page, 'New analysis').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('radio', { name: /% match/ })).toHaveCount(3);
}

async function saveAndReopenLook(page: Page) {
  const photoWithLashes = page.getByRole('img', { name: /^Photo with/ });
  await getButton(page, 'Try on').click();
  await photoWithLashes.waitFor();
  await moveFingers(page, [
    { x: 180, y: 250 },
    { x: 180, y: 290 },
  ]);
  await getButton(page, 'Save look').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('First set');
  await getButton(page, 'Save').click();
  await getButton(page, 'Go to Library').click();
  await getButton(page, /^First set/).click();
  await expect(photoWithLashes).toBeVisible();
  await getButton(page, 'Back').click();
}

async function publishStudio(page: Page, slug: string) {
  await selectTab(page, 'Settings');
  await getButton(page, /^Studio page and services/).click();
  await getButton(page, /^Set your hours/).click();
  await getButton(page, 'Save availability').click();
  await getButton(page, /^Add a service, /).click();
  await getButton(page, 'Classic full set').click();
  await getButton(page, 'Save service').click();
  await getButton(page, /^Choose your link/).click();
  await page.getByRole('textbox', { name: 'Your link' }).fill(slug);
  await getButton(page, 'Publish my page').click();
  await expect(getButton(page, 'Show QR code')).toBeVisible();
  await getButton(page, 'Back').click();
}

test('a new artist goes from a photo through try-on to a booked visitor', async ({
  page,
  context,
}) => {
  test.slow();
  const artistEmail = createEmailAddress('maya');
  const slug = `maya-${Date.now()}`;
  await signUpArtist(page, artistEmail);
  await analyzeEyes(page);
  await saveAndReopenLook(page);
  await publishStudio(page, slug);
  await selectTab(page, 'Home');

  const visitorPage = await context.newPage();
  await visitorPage.goto(`${API_URL}/book/${slug}`);
  const visitorEmail = await fillConsultation(visitorPage, 'Priya Nair');
  await chooseTime(visitorPage, '10:00');
  await submitBooking(visitorPage);

  await waitForMail(visitorEmail, /^Confirmed/);
  await waitForMail(artistEmail, /^Confirmed/);
  await visitorPage.close();
  // An open app learns of a booking within 30 seconds.
  await expect(getButton(page, /^Priya Nair, Classic full set/)).toBeVisible({ timeout: 30_000 });
});
