import type { Page } from '@playwright/test';
import type { Client, MapTemplate, SyncPage } from '../../src/types/api.generated';
import {
  API_URL,
  getButton,
  getText,
  openApp,
  openScreen,
  selectTab,
  type TestAccount,
} from '../fixtures';
import { getTomorrowAt, publishDailyStudio } from '../support/consultation';
import { addSampleLook, LONG_CLIENT_NAME } from './librarySample';
import { scene, scrollScreen } from './scene';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** After the next page load, a read of a stored look never completes. */
async function stallStoredLooks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      const request = get.call(this, key);
      if (String(key).startsWith('looks/')) request.addEventListener = () => undefined;
      return request;
    };
  });
}

async function addRegularClient(artist: TestAccount): Promise<Client> {
  const client = await artist.addRecord('clients', {
    name: 'Priya Nair',
    email: 'priya@example.com',
    phone: '07700 900418',
    patchTestDate: '2027-01-05',
    notes: 'Use gel pads. Likes a soft outer corner. Wedding on 6 February.',
  });
  const { service } = await publishDailyStudio(artist);
  const { items } = await artist.request<{ items: MapTemplate[] }>('GET', '/templates');
  await addSampleLook(artist, 0, client.id);
  await artist.addRecord('maps', { ...items[2]!, clientId: client.id });
  const booking = { clientId: client.id, serviceId: service.id, start: getTomorrowAt('10:00') };
  await artist.request('POST', '/appointments', booking);
  return client;
}

scene('clients', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await selectTab(page, 'Clients');
  await capture('clients-empty');

  await addRegularClient(artist);
  await addSampleLook(artist, 1, (await artist.addRecord('clients', { name: 'Mei Tanaka' })).id);
  await artist.addRecord('clients', { name: 'Zoë Adeyemi', phone: '+44 7700 900123' });
  await artist.addRecord('clients', {
    name: LONG_CLIENT_NAME,
    email: 'alexandria.featherstonehaugh@example.com',
    phone: '+44 (0)20 7946 0958',
    allergies: 'Latex and micropore tape',
  });
  await openApp(page, artist);
  await selectTab(page, 'Clients');
  await capture('clients');
  await page.getByRole('textbox', { name: /^Search/ }).fill('nobody');
  await capture('clients-no-match');
  await getButton(page, 'Clear search').click();

  await getButton(page, /^Alexandria/).click();
  await capture('client-detail-new');
  await getButton(page, 'Looks').click();
  await capture('client-detail-empty-section');
  await getButton(page, 'Back').click();

  await getButton(page, /^Priya Nair/).click();
  await capture('client-detail');
  await scrollScreen(page);
  await capture('client-detail-end');
  for (const section of ['Looks', 'Maps', 'Analyses', 'Appointments']) {
    await getButton(page, section).click();
    await capture(`client-detail-${section.toLowerCase()}`);
  }
  await getButton(page, 'Overview').click();
  await getButton(page, 'Delete client').click();
  await capture('client-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit client').click();
  await capture('client-form');

  await openScreen(page, 'Main', { screen: 'Clients' });
  await getButton(page, 'New client').click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('+44 7700 900418');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('priya@');
  await getButton(page, 'Save client').click();
  await capture('client-form-errors');
});

scene('clients before the first sync', async ({ page, artist, capture }) => {
  await page.route(`${API_URL}/sync*`, (route) =>
    route.fulfill({ status: 503, headers: CORS_HEADERS }),
  );
  await openApp(page, artist, { waitsForSync: false });
  await selectTab(page, 'Clients');
  await getButton(page, 'Retry').waitFor();
  await capture('clients-not-loaded');
});

scene('clients during a long first sync', async ({ page, artist, capture }) => {
  await artist.addRecord('clients', { name: 'Priya Nair', allergies: 'None' });
  await artist.addRecord('clients', { name: 'Mei Tanaka' });
  const firstPage = await artist.request<SyncPage>('GET', '/sync');
  await page.route(`${API_URL}/sync*`, () => undefined);
  await page.route(`${API_URL}/sync?cursor=0`, (route) =>
    route.fulfill({ json: { ...firstPage, hasMore: true }, headers: CORS_HEADERS }),
  );
  await openApp(page, artist, { waitsForSync: false });
  await selectTab(page, 'Clients');
  await getText(page, /so far$/).waitFor();
  await capture('clients-syncing');
  await getButton(page, /^Priya Nair/).click();
  await capture('client-detail-syncing');
});

scene('clients while the first sync starts', async ({ page, artist, capture }) => {
  await page.route(`${API_URL}/sync*`, () => undefined);
  await openApp(page, artist, { waitsForSync: false });
  await selectTab(page, 'Clients');
  await capture('clients-loading');
});

scene('cold start', async ({ page, artist, capture }) => {
  const client = await addRegularClient(artist);
  await openApp(page, artist);
  await getButton(page, 'See all looks').waitFor();
  await stallStoredLooks(page);
  await openApp(page, artist, { waitsForSync: false });
  await scrollScreen(page, 400);
  await capture('cold-start-home');
  await openScreen(page, 'ClientDetail', { clientId: client.id });
  await capture('cold-start-client-detail');
});

scene('sync states', async ({ page, context, artist, capture }) => {
  const client = await artist.addRecord('clients', { name: 'Priya Nair' });
  await openApp(page, artist);
  await context.setOffline(true);
  await openScreen(page, 'ClientForm', { clientId: client.id });
  await page.getByRole('textbox', { name: 'Notes' }).fill('Prefers a D curl.');
  await getButton(page, 'Save client').click();
  await selectTab(page, 'Clients');
  await capture('sync-offline');

  await artist.put(`/clients/${client.id}`, {
    name: 'Priya Nair',
    allergies: 'Latex',
    notes: 'Prefers a C curl.',
  });
  await page.route(`${API_URL}/sync*`, (route) =>
    route.fulfill({ status: 503, headers: CORS_HEADERS }),
  );
  await context.setOffline(false);
  await getButton(page, '1 change not saved').waitFor();
  await capture('sync-conflict');
  await getButton(page, '1 change not saved').click();
  await capture('sync-details');
});
