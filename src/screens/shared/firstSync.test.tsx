import { screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { openScreen, renderApp } from '../../../tests/renderApp';

/** Delivers a page with two clients, and never answers the request for the next page. */
async function renderDuringFirstSync() {
  const api = createInMemoryApi();
  api.state.addRecord('clients', { name: 'Noor' });
  const client = api.state.addRecord('clients', { name: 'Priya' });
  api.handlers['GET /sync'] = ({ query }) =>
    query.cursor ? new Promise(() => {}) : { ...api.state.readSyncPage(0), hasMore: true };
  await renderApp({ api });
  return client;
}

test('counts the items received so far', async () => {
  await renderDuringFirstSync();
  expect(await screen.findByText('Syncing… 2 items so far')).toBeOnTheScreen();
});

test('opens a received client and says that their history is incomplete', async () => {
  const client = await renderDuringFirstSync();
  await openScreen('ClientDetail', { clientId: client.id });
  expect(screen.getByText("Their history hasn't finished loading yet.")).toBeOnTheScreen();
});
