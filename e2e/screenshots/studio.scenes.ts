import { getButton, getText, openApp, openScreen } from '../fixtures';
import { publishStudio } from '../support/studio';
import { scene, scrollScreen } from './scene';
import { LONG_DETAILS, publishSampleStudio } from './studioSample';

scene('studio setup', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await openScreen(page, 'Studio');
  await capture('studio-setup');
  await getButton(page, /^Add a service, /).click();
  await getButton(page, 'Save service').click();
  await capture('service-new-error');
  await getButton(page, 'Classic full set').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('£65');
  await getButton(page, 'Save service').click();
  await getText(page, 'Done').waitFor();
  await capture('studio-setup-started');
  await getButton(page, /^Choose your link/).click();
  await page.getByRole('textbox', { name: 'Your link' }).fill(`Maya ${artist.user.id.slice(0, 4)}`);
  await getText(page, 'is available').waitFor();
  await capture('studio-details-new');
  await getButton(page, 'Publish my page').click();
  await getButton(page, 'Set hours').waitFor();
  await capture('studio-without-hours');
  await getButton(page, /^Add looks/).click();
  await capture('studio-showcase-picker-empty');
});

scene('published studio', async ({ page, artist, capture }) => {
  await publishSampleStudio(artist);
  await openApp(page, artist);
  await openScreen(page, 'Studio');
  await capture('studio');
  await getButton(page, 'Show QR code').click();
  await capture('studio-qr-code');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await scrollScreen(page);
  await capture('studio-showcase');
  await getButton(page, /^Add looks/).click();
  await page.getByRole('checkbox').first().click();
  await capture('studio-showcase-picker');
  await getButton(page, 'Add 1 look').click();
  await capture('studio-showcase-consent');
});

scene('studio with long names, offline', async ({ page, artist, capture }) => {
  const { service } = await publishStudio(artist, { details: LONG_DETAILS });
  await openApp(page, artist);
  await page.context().setOffline(true);
  await openScreen(page, 'Studio');
  await capture('studio-offline');
  await openScreen(page, 'StudioDetails');
  await capture('studio-details-offline');
  await openScreen(page, 'ServiceForm', { serviceId: service.id });
  await capture('service-offline');
});

scene('studio before the first sync', async ({ page, artist, capture }) => {
  await page.route(/\/sync\b/, () => undefined);
  await openApp(page, artist, { waitsForSync: false });
  await openScreen(page, 'Studio');
  await capture('studio-loading');
  await page.context().setOffline(true);
  await capture('studio-not-loaded');
});
