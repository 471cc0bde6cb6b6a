import { type Eye, getEyeCrop, type Rect } from '@lashline/lash-geometry';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  createWallPhoto,
  getButton,
  getText,
  loadPortrait,
  openApp,
  openScreen,
  type TestAccount,
} from '../fixtures';
import { setCameraPhoto, setDeviceState } from '../previewDevice';
import { scene, scrollScreen } from './scene';

const CROP_PADDING = 800;

async function openResult(page: Page, account: TestAccount, jpeg: Buffer, clientId?: string) {
  const photo = await account.addPhoto(jpeg, clientId);
  await account.analyzePhoto(photo.id);
  await openApp(page, account);
  await openScreen(page, 'Analysis', { photoId: photo.id });
  await getText(page, 'Fine-tune').waitFor();
}

async function analyzePortrait(account: TestAccount, portraitIndex: number) {
  const portrait = await loadPortrait(portraitIndex);
  const photo = await account.addPhoto(portrait);
  return { portrait, photo, eyes: (await account.analyzePhoto(photo.id)).eyes };
}

/** The crop may extend up to CROP_PADDING pixels beyond the image. */
async function cropImage(jpeg: Buffer, { x, y, width, height }: Rect): Promise<Buffer> {
  const paddedImage = await sharp(jpeg)
    .extend({
      top: CROP_PADDING,
      right: CROP_PADDING,
      bottom: CROP_PADDING,
      left: CROP_PADDING,
      extendWith: 'mirror',
    })
    .toBuffer();
  return sharp(paddedImage)
    .extract({
      left: Math.round(x + CROP_PADDING),
      top: Math.round(y + CROP_PADDING),
      width: Math.round(width),
      height: Math.round(height),
    })
    .resize(900)
    .toBuffer();
}

/** Shows the portrait to the camera as a user would hold it: with the eyes on the outlines. */
async function lineUpEyes(page: Page, portrait: Buffer, eyes: Eye[]) {
  const camera = await page.getByTestId('camera-view').boundingBox();
  const outlines = await page.getByTestId('eye-outlines').boundingBox();
  if (!camera || !outlines) throw new Error('The camera or its guide is not visible');
  const points = eyes.flatMap((eye) => [...eye.upperLidPoints, ...eye.lowerLidPoints]);
  const left = Math.min(...points.map(({ x }) => x));
  const middle = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const scale = (Math.max(...points.map(({ x }) => x)) - left) / outlines.width;
  const crop = {
    x: left - scale * (outlines.x - camera.x),
    y: middle - scale * (outlines.y + outlines.height / 2 - camera.y),
    width: scale * camera.width,
    height: scale * camera.height,
  };
  await setCameraPhoto(page, await cropImage(portrait, crop));
}

scene('capture', async ({ page, diyUser, capture }) => {
  const { portrait, eyes } = await analyzePortrait(diyUser, 0);
  await openApp(page, diyUser);
  await openScreen(page, 'Capture');
  await lineUpEyes(page, portrait, eyes);
  await capture('capture');
  await page.getByRole('radio', { name: 'One eye' }).click();
  await lineUpEyes(page, portrait, eyes.slice(0, 1));
  await capture('capture-one-eye');
});

scene('capture without camera access', async ({ page, diyUser, capture }) => {
  await openApp(page, diyUser);
  await setDeviceState(page, { cameraPermission: 'blocked' });
  await openScreen(page, 'Capture');
  await capture('capture-denied');
});

scene('analysis in progress, offline and failed', async ({ page, diyUser, capture }) => {
  const portrait = await diyUser.addPhoto(await loadPortrait());
  const wall = await diyUser.addPhoto(await createWallPhoto());
  await openApp(page, diyUser);
  await openScreen(page, 'Analysis', { photoId: wall.id });
  await getButton(page, 'Retry').waitFor();
  await capture('analysis-failed');

  // An unanswered request keeps the analysis pending.
  await page.route('**/analyses', () => {});
  await openScreen(page, 'Analysis', { photoId: portrait.id });
  await capture('analysis-pending');
  await page.route('**/analyses', (route) => route.abort());
  await page.context().setOffline(true);
  await getButton(page, 'Retry').waitFor();
  await capture('analysis-offline');
});

scene('own analysis', async ({ page, diyUser, capture }) => {
  await openResult(page, diyUser, await loadPortrait());
  await capture('analysis-result');
  await scrollScreen(page, 600);
  await capture('analysis-result-map');
  await scrollScreen(page);
  await capture('analysis-result-measurements');
  await getButton(page, 'Change eye shape').click();
  await capture('analysis-shape');
  await page.getByRole('radio', { name: /^Hooded/ }).click();
  await getButton(page, /^Fine-tune/).click();
  await getButton(page, 'Clusters').click();
  await getButton(page, 'Bold').click();
  await capture('analysis-questions');
  await getButton(page, 'Done').click();
  await getText(page, 'Take care').scrollIntoViewIfNeeded();
  await capture('analysis-result-clusters');
});

scene("a client's analysis", async ({ page, artist, capture }) => {
  const client = await artist.addRecord('clients', { name: 'Anastasia-Marguerite Featherstone' });
  await openResult(page, artist, await loadPortrait(1), client.id);
  await capture('analysis-result-client');
});

scene('all styles', async ({ page, artist, capture }) => {
  await openResult(page, artist, await loadPortrait(2));
  await capture('analysis-result-artist');
  await getButton(page, 'All styles').click();
  await getText(page, /^Suited to/).waitFor();
  await capture('all-styles');
  await getButton(page, 'Cat-eye').click();
  await capture('all-styles-category');
  await getButton(page, /^Fox/).click();
  await capture('all-styles-details');
});

scene('all styles that were never loaded, offline', async ({ page, diyUser, capture }) => {
  await page.route('**/analyses/*/styles', (route) => route.abort());
  await openResult(page, diyUser, await loadPortrait(2));
  await page.context().setOffline(true);
  await getButton(page, 'All styles').click();
  await capture('all-styles-offline');
});

scene('analysis of one eye', async ({ page, diyUser, capture }) => {
  const { portrait, photo, eyes } = await analyzePortrait(diyUser, 3);
  const closeUp = await cropImage(portrait, getEyeCrop(eyes.slice(0, 1), photo, 1.2));
  await openResult(page, diyUser, closeUp);
  await capture('analysis-result-one-eye');
});
