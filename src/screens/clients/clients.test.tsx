import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ApiRefusal, createInMemoryApi } from '../../../dev/inMemoryApi';
import { createZones } from '../../../dev/inMemoryApi/fixedCatalogue';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';

async function renderWithClient() {
  const api = createInMemoryApi();
  const client = api.state.addRecord('clients', { name: 'Priya Nair', phone: '07700 900418' });
  api.state.addRecord('maps', {
    clientId: client.id,
    name: 'Wedding set',
    eyeShape: 'almond',
    method: 'extensions',
    zones: createZones([8, 10, 12]),
  });
  await renderApp({ api });
  return { api, clientId: client.id };
}

test('saves a new client with the e-mail address tidied, and opens them', async () => {
  const { api } = await renderApp();
  await openScreen('ClientForm');
  await fillField('Name', ' ليلى حداد ');
  await fillField('E-mail', ' Layla@Example.COM ');

  await pressControl('Save client');

  expect(await screen.findByLabelText('E-mail ليلى حداد')).toBeOnTheScreen();
  expect(api.state.listRecords('clients')).toMatchObject([
    { name: 'ليلى حداد', email: 'layla@example.com', phone: null },
  ]);
});

test('shows each error beside its field and saves nothing', async () => {
  const { api } = await renderApp();
  await openScreen('ClientForm');
  await fillField('Phone', 'call me');

  await pressControl('Save client');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a phone number with at least 5 digits.')).toBeOnTheScreen();
  expect(api.state.listRecords('clients')).toEqual([]);
});

test('points out a likely duplicate', async () => {
  await renderWithClient();
  await openScreen('ClientForm');
  await fillField('Phone', '+44 7700 900418');
  expect(await screen.findByText('Priya Nair has the same phone number.')).toBeOnTheScreen();
});

test('asks before discarding typed notes', async () => {
  const { clientId } = await renderWithClient();
  await openScreen('ClientForm', { clientId });
  await fillField('Notes', 'Sensitive to tape');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('calls the number without its spaces', async () => {
  const { clientId } = await renderWithClient();
  await openScreen('ClientDetail', { clientId });
  await pressControl('Call Priya Nair');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:07700900418');
});

test('does not offer a searched phone number as the name of a new client', async () => {
  await renderWithClient();
  await openScreen('Consultation');
  await fillField('Search or add a client', '07700 900999');
  expect(screen.queryByText('As a new client')).toBeNull();
});

test('states what a deletion removes, and deletes after the confirmation', async () => {
  const { api, clientId } = await renderWithClient();
  await openScreen('ClientDetail', { clientId });

  await pressControl('Delete client');
  expect(await screen.findByText(/This also deletes 1 map\./)).toBeOnTheScreen();
  expect(api.state.listRecords('clients')).toHaveLength(1);
  await pressControl('Delete');

  await waitFor(() => expect(api.state.listRecords('clients')).toEqual([]));
});

test('shows a rejected edit with its reason and the typed note', async () => {
  const { api, clientId } = await renderWithClient();
  api.handlers['PUT /clients/{id}'] = () => {
    throw new ApiRefusal(400, 'invalid_field', 'That name is not allowed.');
  };
  await openScreen('ClientForm', { clientId });
  await fillField('Notes', 'Sensitive to tape');
  await pressControl('Save client');

  await pressControl('1 change not saved');

  expect(await screen.findByText('That name is not allowed.')).toBeOnTheScreen();
  expect(screen.getByText('Your note: Sensitive to tape')).toBeOnTheScreen();
});

test('returns to Welcome when a save is answered with 401', async () => {
  const { api, clientId } = await renderWithClient();
  api.handlers['PUT /clients/{id}'] = () => {
    throw new ApiRefusal(401, 'unauthorized', 'Please sign in again.');
  };
  await openScreen('ClientForm', { clientId });
  await fillField('Notes', 'Sensitive to tape');

  await pressControl('Save client');

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
});
