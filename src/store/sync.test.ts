import { AxiosError } from 'axios';
import { MAP_FIELDS, setUpDevice } from '../../tests/setUpDevice';
import { getErrorMessage } from '../services/api/errors';
import {
  deleteRecord,
  deleteUnusedPhoto,
  saveRecord,
  selectEdits,
  selectLostEdits,
  updateRecord,
  waitUntilUploaded,
} from '.';
import { selectRejectedEdits } from './syncStatus';
import { discardRejectedEdit, restoreLostEdit, retryRejectedEdits } from './thunks/problems';

describe('the queue', () => {
  test('sends records after those that they refer to, and images before their records', async () => {
    const { device, saveLook, listWrites } = await setUpDevice();
    const look = await saveLook({});
    const client = device.dispatch(saveRecord('clients', { name: 'Mei' }));
    device.dispatch(updateRecord('looks', look.id, { clientId: client.id }));

    await device.synchronize();

    expect(listWrites()).toEqual([
      'PUT /clients/{id}',
      'POST /media',
      'PUT /photos/{id}',
      'POST /media',
      'PUT /looks/{id}',
    ]);
  });

  test('lets a request wait for its own record only, not for the later ones', async () => {
    const { client, device, editNotes, saveLook, listWrites } = await setUpDevice();
    await saveLook({});
    editNotes('urgent');
    await device.dispatch(waitUntilUploaded('clients', client.id));
    expect(listWrites()).toEqual(['PUT /clients/{id}']);
  });

  test('keeps an edit made while the record is being created, and sends it next', async () => {
    const { api, device } = await setUpDevice();
    const { id } = device.dispatch(saveRecord('clients', { name: 'Mei' }));
    const putClient = api.handlers['PUT /clients/{id}']!;
    api.handlers['PUT /clients/{id}'] = (request) => {
      api.handlers['PUT /clients/{id}'] = putClient;
      device.dispatch(updateRecord('clients', id, { notes: 'typed meanwhile' }));
      return putClient(request);
    };

    await device.synchronize();

    const clients = api.state.listRecords('clients').filter(({ name }) => name === 'Mei');
    expect(clients).toMatchObject([{ id, notes: 'typed meanwhile' }]);
  });

  test('stamps an edit after the version that it changes when the clock is slow', async () => {
    const { api, client, device, editNotes } = await setUpDevice();
    const updatedAt = new Date(Date.now() + 3_600_000).toISOString();
    api.state.putRecord('clients', { ...client, updatedAt });
    await device.synchronize();

    editNotes('slow clock');

    expect(device.listRecords('clients')[0]!.updatedAt > updatedAt).toBe(true);
  });

  test('keeps an edit through a server fault, and still pulls', async () => {
    const { api, device, editNotes, getLocalNotes, refuseClientEdits } = await setUpDevice();
    refuseClientEdits(503);
    api.state.addRecord('maps', MAP_FIELDS);
    editNotes('unsent');

    await device.synchronize();

    expect(selectEdits(device.state)).toMatchObject([{ status: 'queued' }]);
    expect([getLocalNotes(), device.listRecords('maps').length]).toEqual([['unsent'], 1]);
  });

  test('clears the reference to a map that was created and deleted offline', async () => {
    const { api, device, saveLook } = await setUpDevice();
    const map = device.dispatch(saveRecord('maps', MAP_FIELDS));
    await saveLook({ mapId: map.id });
    device.dispatch(deleteRecord('maps', map.id));

    await device.synchronize();

    expect(api.state.listRecords('looks')).toMatchObject([{ mapId: null }]);
  });

  test('deletes a map that only an unsent edit gave to the deleted client', async () => {
    const { api, client, device } = await setUpDevice();
    const map = api.state.addRecord('maps', MAP_FIELDS);
    await device.synchronize();
    device.dispatch(updateRecord('maps', map.id, { clientId: client.id }));

    device.dispatch(deleteRecord('clients', client.id));
    await device.synchronize();

    expect(api.state.listRecords('maps')).toEqual([]);
  });

  test.each([
    ['deletes a photo after its last look', 1, 0],
    ['keeps a photo that a look from another phone uses', 2, 1],
  ])('%s', async (_, lookCount, expectedPhotoCount) => {
    const { api, device, saveLook } = await setUpDevice();
    const look = await saveLook({});
    await device.synchronize();
    if (lookCount > 1) api.state.putRecord('looks', { ...look, id: 'other-look' });

    device.dispatch(deleteUnusedPhoto(look.photoId));
    device.dispatch(deleteRecord('looks', look.id));
    await device.synchronize();

    expect(device.listRecords('photos')).toHaveLength(expectedPhotoCount);
  });

  test("discards a deleted client's queued edits and their image files", async () => {
    const { client, device, saveLook, listWrites } = await setUpDevice();
    await saveLook({ clientId: client.id });
    await device.waitUntilSaved();
    expect(device.files.size).toBe(2);

    device.dispatch(deleteRecord('clients', client.id));
    await device.synchronize();

    expect(listWrites().filter((route) => !/^DELETE/.test(route))).toEqual([]);
    expect([device.files.size, selectEdits(device.state)]).toEqual([0, []]);
  });
});

describe('a rejected edit', () => {
  async function setUpRejectedEdit() {
    const setup = await setUpDevice();
    const acceptEdits = setup.refuseClientEdits(400, 'Enter a name.');
    setup.editNotes('rejected');
    setup.device.dispatch(saveRecord('maps', MAP_FIELDS));
    await setup.device.synchronize();
    return { ...setup, acceptEdits };
  }

  test('keeps its reason and does not block the queue', async () => {
    const { api, device } = await setUpRejectedEdit();
    expect(selectEdits(device.state)).toMatchObject([{ rejectionReason: 'Enter a name.' }]);
    expect(api.state.listRecords('maps')).toHaveLength(1);
  });

  test('fails a request that waits for it', async () => {
    const { client, device } = await setUpRejectedEdit();
    const upload = device.dispatch(waitUntilUploaded('clients', client.id));
    expect(await upload.catch(getErrorMessage)).toBe('Enter a name.');
  });

  test('can be retried', async () => {
    const { device, acceptEdits, getServerNotes } = await setUpRejectedEdit();
    acceptEdits();
    await device.dispatch(retryRejectedEdits());
    await device.synchronize();
    expect(getServerNotes()).toEqual(['rejected']);
  });

  test("can be discarded for the server's copy", async () => {
    const { device, getLocalNotes } = await setUpRejectedEdit();
    device.dispatch(discardRejectedEdit(selectRejectedEdits(device.state)[0]!));
    expect(getLocalNotes()).toEqual(['stored']);
  });
});

describe('a lost edit', () => {
  test('to a deletion removes the local copy and is reported', async () => {
    const { api, client, device, editNotes, refuseClientEdits } = await setUpDevice();
    api.state.deleteRecord('clients', client.id);
    refuseClientEdits(410);
    editNotes('too late');

    await device.synchronize();

    expect(device.listRecords('clients')).toEqual([]);
    expect(selectLostEdits(device.state)).toMatchObject([{ cause: 'deletion' }]);
  });

  test('to a newer edit can be restored after a restart', async () => {
    const { api, client, device, editNotes, getLocalNotes } = await setUpDevice();
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    api.handlers['PUT /clients/{id}'] = () => ({ ...client, notes: 'newer', updatedAt });
    editNotes('older');
    await device.synchronize();
    await device.restart();
    expect(getLocalNotes()).toEqual(['newer']);

    device.dispatch(restoreLostEdit(selectLostEdits(device.state)[0]!));

    expect([getLocalNotes(), selectLostEdits(device.state)]).toEqual([['older'], []]);
  });
});

test.each([
  [AxiosError.ERR_NETWORK, 'Needs a connection.'],
  [AxiosError.ETIMEDOUT, 'That took too long. Please try again.'],
])('the error %s reads "%s"', (code, message) => {
  expect(getErrorMessage(new AxiosError('failed', code))).toBe(message);
});
