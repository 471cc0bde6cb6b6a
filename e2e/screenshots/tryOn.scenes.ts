import { randomUUID } from 'node:crypto';
import { getButton, getText, loadPortrait, openApp, openScreen, selectTab } from '../fixtures';
import { scene } from './scene';

const LONG_CLIENT_NAME = 'Anastasia Featherstonehaugh-Okonkwo';
const CLUSTER_ZONES = [10, 12, 14, 12, 10].map((lengthMm, index) => ({
  index: index + 1,
  lengthMm,
  curl: 'D' as const,
  thicknessMm: 0.07,
}));

scene('try-on of an analysed photo', async ({ page, artist, capture }) => {
  const client = await artist.addRecord('clients', { name: LONG_CLIENT_NAME });
  const photo = await artist.addPhoto(await loadPortrait(3), client.id);
  const analysis = await artist.analyzePhoto(photo.id);
  await artist.addRecord('maps', {
    name: 'Weekend clusters with a long name',
    eyeShape: 'almond',
    method: 'clusters',
    texture: 'wispy',
    zones: CLUSTER_ZONES,
  });
  await openApp(page, artist);
  await openScreen(page, 'TryOn', { analysisId: analysis.id });
  await page.getByRole('img', { name: /^Photo with/ }).waitFor();
  await capture('try-on');

  await getButton(page, 'Compare before and after').click();
  await capture('try-on-compare');

  await getButton(page, 'Fine-tune the fit').click();
  await page.getByRole('radio', { name: 'Left', exact: true }).click();
  await getButton(page, 'Move up').click();
  await capture('try-on-fine-tune');

  await getButton(page, 'Finish fine-tuning').click();
  await getButton(page, 'Show my maps').click();
  await page.getByRole('radio', { name: /^Weekend clusters/ }).click();
  await getButton(page, 'Zoom in').click();
  await capture('try-on-one-eye-map');

  await getButton(page, 'Save look').click();
  await capture('try-on-save');
  await getButton(page, 'Save').click();
  await getText(page, 'Look saved').waitFor();
  await capture('try-on-saved');

  await getButton(page, 'Go to Library').click();
  await selectTab(page, 'Library');
  await capture('try-on-look-card');
});

scene('try-on fitted by hand', async ({ page, diyUser, capture }) => {
  const photo = await diyUser.addPhoto(await loadPortrait(2));
  await openApp(page, diyUser);
  await openScreen(page, 'TryOn', { photoId: photo.id });
  await page.getByRole('img', { name: /^Photo with/ }).waitFor();
  await capture('try-on-by-hand');
});

scene('try-on without a photo', async ({ page, diyUser, capture }) => {
  const photo = await diyUser.addPhoto(await loadPortrait());
  await page.route('**/media/**', (route) => route.abort());
  await openApp(page, diyUser);
  await openScreen(page, 'TryOn');
  await capture('try-on-explore');

  await openScreen(page, 'TryOn', { lookId: randomUUID() });
  await capture('try-on-deleted');

  await page.context().setOffline(true);
  await openScreen(page, 'TryOn', { photoId: photo.id });
  await capture('try-on-offline');
});
