import { AxiosError } from 'axios';
import { HeadlessDevice } from '../../dev/headlessDevice/HeadlessDevice';
import { ApiRefusal, createInMemoryApi, TEST_TOKEN } from '../../dev/inMemoryApi';
import { createZones } from '../../dev/inMemoryApi/fixedCatalogue';
import { getErrorMessage } from '../services/api/errors';
import {
  deleteRecord,
  endSession,
  saveMedia,
  savePhoto,
  saveRecord,
  selectEdits,
  selectLostEdits,
  updateRecord,
  waitUntilUploaded,
  writeOnline,
} from '.';
import { selectRejectedEdits, selectSyncStatus } from './syncStatus';
import { discardRejectedEdit, restoreLostEdit, retryRejectedEdits } from './thunks/problems';

const IMAGE = { uri: 'data:image/jpeg;base64,AAAA', width: 1200, height: 1600 };
const TRANSFORM = { x: 0, y: 0, scale: 1, rotation: 0, mirror: false };
const MAP_FIELDS = {
  name: 'Doll',
  eyeShape: 'round',
  method: 'extensions',
  zones: createZones([8, 9, 10]),
} as const;

/** A signed-in device, offline, that has pulled one client. */
async function setUpDevice() {
  const api = createInMemoryApi();
  const client = api.state.addRecord('clients', { name: 'Priya', notes: 'stored' });
  const device = new HeadlessDevice({ apiUrl: 'http://api.test', apiAdapter: api.adapter });
  await device.signIn({ token: TEST_TOKEN, user: api.state.user });
  await device.synchronize();

  async function saveLook(fields: { clientId?: string; mapId?: string }) {
    const photoId = (await device.dispatch(savePhoto(IMAGE))).id;
    const renderMediaId = await device.dispatch(saveMedia(IMAGE));
    const transform = { left: TRANSFORM, right: TRANSFORM };
    return device.dispatch(saveRecord('looks', { ...fields, photoId, renderMediaId, transform }));
  }

  return {
    api,
    client,
    device,
    saveLook,
    editNotes: (notes: string) => device.dispatch(updateRecord('clients', client.id, { notes })),
    getLocalNotes: () => device.listRecords('clients').map(({ notes }) => notes),
    getServerNotes: () => api.state.listRecords('clients').map(({ notes }) => notes),
    listWrites: () => api.requests.map(({ route }) => route).filter((route) => !/^GET/.test(route)),
    refuseClientEdits(status: number, message = 'Refused.') {
      const handler = api.handlers['PUT /clients/{id}'];
      api.handlers['PUT /clients/{id}'] = () => {
        throw new ApiRefusal(status, 'refused', message);
      };
      return () => (api.handlers['PUT /clients/{id}'] = handler);
    },
  };
}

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

describe('the session', () => {
  async function setUpExpiredSession() {
    const setup = await setUpDevice();
    const acceptEdits = setup.refuseClientEdits(401);
    setup.editNotes('unsent');
    await setup.device.synchronize();
    acceptEdits();
    return setup;
  }

  test('is restored without a request, with the cache, the catalogue and the queue', async () => {
    const { api, device, editNotes, getLocalNotes } = await setUpDevice();
    const { catalogue } = device.state;
    editNotes('unsent');
    await device.waitUntilSaved();
    api.isOffline = true;

    await device.restart();

    expect(device.state).toMatchObject({ session: { status: 'signedIn' }, catalogue });
    expect(getLocalNotes()).toEqual(['unsent']);
  });

  test("ends on a 401 and sends the queue at that user's next sign-in", async () => {
    const { api, device, getServerNotes } = await setUpExpiredSession();
    expect(device.state.session.status).toBe('expired');

    await device.restart();
    await device.signIn({ token: 'new-token', user: api.state.user });
    await device.synchronize();

    expect(getServerNotes()).toEqual(['unsent']);
  });

  test("of another user has none of the first user's records or edits", async () => {
    const { device } = await setUpExpiredSession();
    await device.signIn({ token: 'other-token', user: createInMemoryApi().state.user });
    expect([device.listRecords('clients'), selectEdits(device.state)]).toEqual([[], []]);
  });

  test("of the next user does not receive the previous user's late response", async () => {
    const { api, client, device } = await setUpDevice();
    api.handlers['PUT /clients/{id}'] = async () => {
      await device.dispatch(endSession({ wipeData: true }));
      await device.signIn({ token: 'other-token', user: createInMemoryApi().state.user });
      return client;
    };

    const write = device.dispatch(
      writeOnline('clients', async (http) => (await http.put(`/clients/${client.id}`)).data),
    );

    await expect(write).rejects.toThrow('The session ended');
    expect(device.listRecords('clients')).toEqual([]);
  });

  test('leaves no record or image on the phone after a sign-out', async () => {
    const { api, device, saveLook } = await setUpDevice();
    await saveLook({});

    await device.dispatch(endSession({ wipeData: true }));

    const storedText = [...device.databases.values()].flatMap((values) => [...values]).join();
    expect(storedText).not.toContain(api.state.user.id);
    expect(device.files.size).toBe(0);
  });
});

describe('storage', () => {
  test('receives nothing from an empty pull', async () => {
    const { device } = await setUpDevice();
    const { writtenCharacterCount } = device;
    await device.synchronize();
    expect(device.writtenCharacterCount).toBe(writtenCharacterCount);
  });

  test('reports a failed write, and repeats it with the next one', async () => {
    const { device, editNotes, getLocalNotes } = await setUpDevice();
    device.isStorageFull = true;
    editNotes('unsaved');
    await expect(device.waitUntilSaved()).rejects.toThrow('full');
    expect(selectSyncStatus(device.state)).toBe('failed');

    device.isStorageFull = false;
    await device.waitUntilSaved();
    await device.restart();

    expect(getLocalNotes()).toEqual(['unsaved']);
  });
});

test.each([
  [AxiosError.ERR_NETWORK, 'Needs a connection.'],
  [AxiosError.ETIMEDOUT, 'That took too long. Please try again.'],
])('the error %s reads "%s"', (code, message) => {
  expect(getErrorMessage(new AxiosError('failed', code))).toBe(message);
});
