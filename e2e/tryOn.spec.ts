import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Look, SyncPage } from '../src/types/api.generated';
import {
  API_URL,
  expect,
  getButton,
  getText,
  loadPortrait,
  openApp,
  openScreen,
  selectTab,
  test,
  type TestAccount,
} from './fixtures';
import { moveFingers } from './support/touch';

/** Returns the left eye's lashes as drawn, in thousandths of the photo's width from its corner. */
async function measureLashes(page: Page) {
  const stage = page.getByTestId('try-on-stage');
  const lashes = await stage.getByTestId('lashes-left').locator('path').last().boundingBox();
  const photo = await stage.locator('img').last().boundingBox();
  if (!lashes || !photo) throw new Error('The lashes or the photo are not displayed');
  const toThousandths = (length: number) => (1000 * length) / photo.width;
  return {
    x: toThousandths(lashes.x + lashes.width / 2 - photo.x),
    y: toThousandths(lashes.y + lashes.height / 2 - photo.y),
    width: toThousandths(lashes.width),
    height: toThousandths(lashes.height),
  };
}

async function waitForLook(account: TestAccount): Promise<Look> {
  const findLook = async () =>
    (await account.request<SyncPage>('GET', '/sync?cursor=0')).changes.looks?.[0];
  await expect.poll(findLook).toBeDefined();
  return (await findLook()) as Look;
}

async function openPhotoByHand(page: Page, account: TestAccount) {
  const photo = await account.addPhoto(await loadPortrait());
  await openApp(page, account);
  await openScreen(page, 'TryOn', { photoId: photo.id });
}

async function saveLook(page: Page, name: string) {
  await getButton(page, 'Save look').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Look saved')).toBeVisible();
}

test('a dragged, pinched and turned look reopens with the same position and scale on another screen size', async ({
  page,
  diyUser,
}) => {
  const photo = await diyUser.addPhoto(await loadPortrait());
  const analysis = await diyUser.analyzePhoto(photo.id);
  await openApp(page, diyUser);
  await openScreen(page, 'TryOn', { analysisId: analysis.id });
  const fitted = await measureLashes(page);

  await moveFingers(page, [
    { x: 180, y: 250 },
    { x: 160, y: 290 },
  ]);
  await moveFingers(
    page,
    [
      { x: 135, y: 260 },
      { x: 95, y: 220 },
    ],
    [
      { x: 255, y: 260 },
      { x: 295, y: 300 },
    ],
  );
  await saveLook(page, 'Party set');
  const adjusted = await measureLashes(page);
  expect(adjusted.y).toBeGreaterThan(fitted.y + 10);
  expect(adjusted.width).toBeGreaterThan(fitted.width * 1.1);
  expect((await waitForLook(diyUser)).transform.left.rotation).toBeGreaterThan(5);

  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, diyUser);
  await selectTab(page, 'Library');
  await getButton(page, /^Party set/).click();

  await expect
    .poll(() => measureLashes(page))
    .toEqual({
      x: expect.closeTo(adjusted.x, 0),
      y: expect.closeTo(adjusted.y, 0),
      width: expect.closeTo(adjusted.width, 0),
      height: expect.closeTo(adjusted.height, 0),
    });
});

test('a look saved offline is uploaded with its picture on reconnecting', async ({
  page,
  diyUser,
}) => {
  await openPhotoByHand(page, diyUser);
  await expect(page.getByRole('img', { name: /^Photo with/ })).toBeVisible();

  await page.context().setOffline(true);
  await saveLook(page, 'On the train');
  await page.context().setOffline(false);

  const { renderMediaId } = await waitForLook(diyUser);
  const response = await page.request.get(`${API_URL}/media/${renderMediaId}`, {
    headers: { Authorization: `Bearer ${diyUser.token}` },
  });
  const picture = sharp(await response.body());
  expect(await picture.metadata()).toMatchObject({ width: 1170, height: 450 });
  expect((await picture.stats()).entropy).toBeGreaterThan(5);
});

test('dragging the comparison divider uncovers the photo without moving the lashes', async ({
  page,
  diyUser,
}) => {
  await openPhotoByHand(page, diyUser);
  await getButton(page, 'Compare before and after').click();

  await moveFingers(page, [
    { x: 195, y: 250 },
    { x: 351, y: 250 },
  ]);

  await expect(page.getByRole('slider', { name: 'Before and after' })).toHaveAttribute(
    'aria-valuenow',
    '90',
  );
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('tapping a sector of the zone diagram selects its zone', async ({ page, diyUser }) => {
  await openApp(page, diyUser);
  await openScreen(page, 'MapEditor');
  const outerLabel = await page
    .getByRole('img', { name: /^Lash map/ })
    .locator('text')
    .last()
    .boundingBox();
  if (!outerLabel) throw new Error('The zone diagram is not displayed');

  await page.touchscreen.tap(outerLabel.x, outerLabel.y + outerLabel.height);

  await expect(getText(page, /^Zone 7/)).toBeVisible();
});
