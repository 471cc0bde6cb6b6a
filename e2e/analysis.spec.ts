import type { Page } from '@playwright/test';
import type { Analysis } from '../src/types/api.generated';
import {
  createWallPhoto,
  expect,
  getButton,
  getText,
  loadPortrait,
  openApp,
  test,
} from './fixtures';
import { setCameraPhoto, setDeviceState } from './previewDevice';

const SHAPE_HEADING = /^You have [a-z-]+ eyes$/;

async function takePhoto(page: Page, jpeg: Buffer) {
  await setCameraPhoto(page, jpeg);
  await getButton(page, 'New analysis').click();
  await getButton(page, 'Take photo').click();
}

test('with the camera denied, the message shows and the picker still works', async ({
  page,
  diyUser,
}) => {
  await openApp(page, diyUser);
  await setDeviceState(page, { permissionAnswer: 'denied', cameraPermission: 'undetermined' });

  await getButton(page, 'New analysis').click();
  await expect(
    getText(page, 'Camera access is off. Enable it in Settings, or pick a photo.'),
  ).toBeVisible();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Pick a photo').click();
  const file = { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer: await loadPortrait() };
  await (await fileChooser).setFiles(file);

  await expect(page.getByRole('heading', { name: SHAPE_HEADING })).toBeVisible();
});

test('a clear photo gives one eye shape and three recommendations', async ({ page, diyUser }) => {
  await openApp(page, diyUser);

  await takePhoto(page, await loadPortrait());

  await expect(page.getByRole('radio', { name: /% match/ })).toHaveCount(3);
  const { items } = await diyUser.request<{ items: Analysis[] }>('GET', '/analyses');
  expect(items).toMatchObject([{ status: 'done' }]);
  await expect(page.getByRole('heading', { name: SHAPE_HEADING })).toHaveText(
    `You have ${items[0]?.eyeShape} eyes`,
  );
});

test('a photo of a wall fails with the no-eye message and Retry', async ({ page, diyUser }) => {
  await openApp(page, diyUser);

  await takePhoto(page, await createWallPhoto());

  await expect(getText(page, 'No eye found—use a front-facing, well-lit photo.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});
