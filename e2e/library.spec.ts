import { PAGE_SIZE } from '../src/screens/library/librarySearch';
import type { LashMap, MapTemplate } from '../src/types/api.generated';
import { expect, getButton, getText, openApp, selectTab, test, type TestAccount } from './fixtures';
import { swipeLeft } from './support/swipe';

async function listMaps(account: TestAccount): Promise<LashMap[]> {
  return (await account.request<{ items: LashMap[] }>('GET', '/maps')).items;
}

test('a new DIY account sees an empty Library with a New analysis button', async ({
  page,
  diyUser,
}) => {
  await openApp(page, diyUser);

  await selectTab(page, 'Library');

  await expect(getText(page, 'No looks yet')).toBeVisible();
  await expect(getButton(page, 'New analysis')).toBeVisible();
});

test('a zone set to 20 mm clamps to 18 and shows an inline error', async ({ page, diyUser }) => {
  await openApp(page, diyUser);
  await getButton(page, 'New map').click();
  const lengthInput = page.getByRole('textbox', { name: 'Length' });

  await lengthInput.fill('20');
  await lengthInput.press('Enter');

  await expect(lengthInput).toHaveValue('18');
  await expect(getText(page, 'Length must be 6 to 18 mm.')).toBeVisible();
});

test('a map with separate eyes reaches the server as edited', async ({ page, diyUser }) => {
  await openApp(page, diyUser);
  await getButton(page, 'New map').click();
  await page.getByRole('switch', { name: 'Map each eye separately' }).click();
  await page.getByRole('radio', { name: 'Right eye' }).click();
  await page.getByRole('textbox', { name: 'Length' }).fill('8,5 mm');

  await getButton(page, 'Save map').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => listMaps(diyUser)).toHaveLength(1);
  const [map] = await listMaps(diyUser);
  expect([map?.zones[0]?.lengthMm, map?.rightEyeZones?.[0]?.lengthMm]).toEqual([7, 8.5]);
});

async function addMaps(account: TestAccount, names: string[]): Promise<void> {
  const { items } = await account.request<{ items: MapTemplate[] }>('GET', '/templates');
  for (const name of names) await account.addRecord('maps', { ...items[0]!, name });
}

test('scrolling reaches the maps beyond the first page', async ({ page, diyUser }) => {
  await addMaps(diyUser, ['Oldest', ...Array<string>(PAGE_SIZE).fill('Newer')]);
  await openApp(page, diyUser);
  await selectTab(page, 'Library');
  await getButton(page, 'Maps').click();
  await getButton(page, /^Newer/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(page, /^Oldest/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a swipe and a confirmation delete a map', async ({ page, diyUser }) => {
  await addMaps(diyUser, ['Weekend']);
  await openApp(page, diyUser);
  await selectTab(page, 'Library');
  await getButton(page, 'Maps').click();

  await swipeLeft(page, getButton(page, /^Weekend/));
  await getButton(page, 'Delete map').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(getText(page, 'No maps yet')).toBeVisible();
  await expect.poll(() => listMaps(diyUser)).toEqual([]);
});
