import { createInMemoryApi } from '../../dev/inMemoryApi';
import { setUpDevice } from '../../tests/setUpDevice';
import { endSession, selectEdits, writeOnline } from '.';
import { selectSyncStatus } from './syncStatus';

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
