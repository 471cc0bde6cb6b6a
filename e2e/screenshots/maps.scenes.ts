import type { MapTemplate } from '../../src/types/api.generated';
import { getButton, openApp, openScreen } from '../fixtures';
import { LONG_CLIENT_NAME, LONG_MAP_NAME } from './librarySample';
import { scene, scrollScreen } from './scene';

scene('new map', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await getButton(page, 'New map').click();
  await getButton(page, 'Squirrel template').click();
  for (let step = 0; step < 4; step += 1) await getButton(page, 'Next zone').click();
  await scrollScreen(page, -10_000);
  await capture('map-editor');
  await page.getByRole('textbox', { name: 'Length' }).fill('20');
  await page.keyboard.press('Enter');
  await capture('map-editor-error');
  await getButton(page, 'Large view').click();
  await getButton(page, /^Zone 2/).click();
  await capture('map-view');
  await getButton(page, 'Share as a picture').click();
  await capture('map-share');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await scrollScreen(page);
  await capture('map-editor-end');
  await getButton(page, 'Save map').click();
  await capture('map-save');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await capture('map-discard');
});

scene('cluster map', async ({ page, diyUser, capture }) => {
  await openApp(page, diyUser);
  await getButton(page, 'New map').click();
  await getButton(page, 'Almond templates').click();
  await page.getByRole('radio', { name: 'Clusters' }).click();
  await capture('map-templates');
  await getButton(page, /^Cat-eye, /).click();
  await capture('map-clusters');
  await scrollScreen(page);
  await capture('map-clusters-end');
  await getButton(page, 'Large view').click();
  await capture('map-view-clusters');
});

scene('saved map with ten zones per eye', async ({ page, artist, capture }) => {
  const { items } = await artist.request<{ items: MapTemplate[] }>('GET', '/templates');
  const client = await artist.addRecord('clients', { name: LONG_CLIENT_NAME });
  const map = await artist.addRecord('maps', {
    ...items[0]!,
    name: LONG_MAP_NAME,
    clientId: client.id,
  });
  await openApp(page, artist);
  await openScreen(page, 'MapEditor', { mapId: map.id });
  await page.getByRole('textbox', { name: 'Zones' }).fill('10');
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: 'Right eye' }).click();
  await page.getByRole('radio', { name: 'L curl' }).click();
  await scrollScreen(page, -10_000);
  await capture('map-right-eye');
  await getButton(page, 'More actions').click();
  await capture('map-menu');
  await getButton(page, 'Duplicate').click();
  await capture('map-duplicate');
  await getButton(page, /^Save to/).click();
  await capture('map-choose-client');
});
