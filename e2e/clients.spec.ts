import type { Page } from '@playwright/test';
import type { Client, Look } from '../src/types/api.generated';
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
} from './fixtures';

const API_REQUESTS = `${API_URL}/**`;

async function openClient(page: Page, name: string) {
  await selectTab(page, 'Clients');
  await getButton(page, new RegExp(`^${name}`)).click();
}

async function editNotes(page: Page, notes: string) {
  await getButton(page, 'Edit client').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await getButton(page, 'Save client').click();
  await expect(getButton(page, 'Edit client')).toBeVisible();
}

test('a map saved to a client appears in Client detail and in Library', async ({
  page,
  artist,
}) => {
  await artist.addRecord('clients', { name: 'Priya Nair' });
  await openApp(page, artist);

  await getButton(page, 'New map').click();
  await getButton(page, 'Save map').click();
  await page.getByRole('textbox', { name: 'Map name' }).fill('Wedding set');
  await getButton(page, /^Save to/).click();
  await getButton(page, 'Priya Nair').click();
  await getButton(page, 'Save').click();

  await selectTab(page, 'Library');
  await getButton(page, 'Maps').click();
  await expect(getButton(page, /^Wedding set.*Priya Nair/)).toBeVisible();
  await openClient(page, 'Priya Nair');
  await expect(getButton(page, /^Last map: Wedding set/)).toBeVisible();
});

test('a client note edited in airplane mode reaches the server on reconnect', async ({
  page,
  context,
  artist,
}) => {
  const { id } = await artist.addRecord('clients', { name: 'Priya Nair' });
  const getServerNotes = async () => (await artist.request<Client>('GET', `/clients/${id}`)).notes;
  await openApp(page, artist);
  await openClient(page, 'Priya Nair');

  await context.setOffline(true);
  await editNotes(page, 'Sensitive to tape');
  expect(await getServerNotes()).toBe('');
  await context.setOffline(false);

  // Shorter than the polling interval, so only the reconnect can have sent it.
  await expect.poll(getServerNotes, { timeout: 5000 }).toBe('Sensitive to tape');
});

test('a cold start without a connection has the cache, the photos and the queue', async ({
  page,
  artist,
}) => {
  const client = await artist.addRecord('clients', { name: 'Priya Nair' });
  const photo = await artist.addPhoto(await loadPortrait(), client.id);
  await artist.analyzePhoto(photo.id);
  await openApp(page, artist);
  const photoDownload = page.waitForResponse(/size=full/);
  await openScreen(page, 'TryOn', { photoId: photo.id });
  await photoDownload;
  await openScreen(page, 'ClientDetail', { clientId: client.id });
  // The preview itself must still load, so only the API is cut off.
  await page.route(API_REQUESTS, (route) => route.abort('internetdisconnected'));
  await editNotes(page, 'Sensitive to tape');

  await openApp(page);
  await expect(getText(page, 'Offline · 1 change waiting')).toBeVisible();
  await openClient(page, 'Priya Nair');
  await expect(getText(page, 'Sensitive to tape')).toBeVisible();
  await openScreen(page, 'TryOn', { photoId: photo.id });
  await getButton(page, 'Save look').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Look saved')).toBeVisible();

  await page.unroute(API_REQUESTS);
  await openApp(page, artist);
  await expect
    .poll(async () => (await artist.request<{ items: Look[] }>('GET', '/looks')).items)
    .toMatchObject([{ clientId: client.id, photoId: photo.id }]);
  expect((await artist.request<Client>('GET', `/clients/${client.id}`)).notes).toBe(
    'Sensitive to tape',
  );
});
