import { MAP_FIELDS, setUpDevice } from '../../../tests/setUpDevice';
import {
  deleteRecord,
  endSession,
  receiveRecord,
  saveRecord,
  selectHasAllRecords,
  selectLostEdits,
  updateRecord,
} from '..';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { setStepDraft } from '../slices/stepDraftsSlice';

describe('a cold start', () => {
  async function setUpKilledDevice() {
    const setup = await setUpDevice();
    const map = setup.api.state.addRecord('maps', MAP_FIELDS);
    await setup.device.synchronize();
    await setup.device.restart();
    setup.device.kill();
    return { ...setup, map };
  }

  test('shows the first screen with the clients, before the maps are read', async () => {
    const { device } = await setUpKilledDevice();
    await device.launch();
    expect([device.listRecords('clients').length, device.listRecords('maps').length]).toEqual([
      1, 0,
    ]);
  });

  test('reads the maps without writing them back', async () => {
    const { device, map } = await setUpKilledDevice();
    const { writtenCharacterCount } = device;

    await device.restart();
    await device.waitUntilSaved();

    expect(device.listRecords('maps')).toEqual([map]);
    expect(device.writtenCharacterCount).toBe(writtenCharacterCount);
  });

  test('keeps a record that arrives while the maps are being read', async () => {
    const { device, map } = await setUpKilledDevice();
    await device.launch();

    device.dispatch(receiveRecord('maps', { ...map, name: 'Newer' }));
    await device.waitUntilLoaded();

    expect(device.listRecords('maps')).toMatchObject([{ name: 'Newer' }]);
  });

  test('removes from storage a map that was deleted while the app was closed', async () => {
    const { api, device, map } = await setUpKilledDevice();
    api.state.deleteRecord('maps', map.id);

    await device.launch();
    await device.synchronize();
    await device.restart();

    expect(device.listRecords('maps')).toEqual([]);
  });

  test("gives the next user none of the previous user's maps", async () => {
    const { device } = await setUpKilledDevice();
    await device.launch();

    await device.dispatch(endSession({ wipeData: false }));
    await device.signIn({ token: 'other-token', user: createInMemoryApi().state.user });

    expect(device.listRecords('maps')).toEqual([]);
  });
});

test('a first sync that stopped after one page is incomplete after a restart', async () => {
  const { api, device } = await setUpDevice();
  await device.dispatch(endSession({ wipeData: true }));
  await device.signIn({ token: 'new-token', user: api.state.user });
  api.handlers['GET /sync'] = () => {
    api.isOffline = true;
    return { ...api.state.readSyncPage(0), hasMore: true };
  };

  await device.synchronize();
  await device.restart();

  expect([device.listRecords('clients').length, selectHasAllRecords(device.state)]).toEqual([
    1,
    false,
  ]);
});

describe("a step's draft", () => {
  async function setUpStepDraft() {
    const setup = await setUpDevice();
    const { client, device } = setup;
    const { id } = device.dispatch(
      saveRecord('consultations', { clientId: client.id, status: 'draft' }),
    );
    device.dispatch(setStepDraft({ id: `${id}/map`, consultationId: id, baseKey: '', value: 9 }));
    await device.synchronize();

    async function countStoredDrafts() {
      await device.synchronize();
      await device.restart();
      return device.state.stepDrafts.ids.length;
    }
    return { ...setup, consultationId: id, countStoredDrafts };
  }

  test("survives a 401 and that user's next sign-in", async () => {
    const { api, device, countStoredDrafts } = await setUpStepDraft();
    await device.dispatch(endSession({ wipeData: false, reason: 'expired' }));
    await device.signIn({ token: 'new-token', user: api.state.user });
    expect(await countStoredDrafts()).toBe(1);
  });

  test('is removed when its consultation is complete', async () => {
    const { device, consultationId, countStoredDrafts } = await setUpStepDraft();
    device.dispatch(updateRecord('consultations', consultationId, { status: 'complete' }));
    expect(await countStoredDrafts()).toBe(0);
  });

  test('is removed with its client', async () => {
    const { client, device, countStoredDrafts } = await setUpStepDraft();
    device.dispatch(deleteRecord('clients', client.id));
    expect(await countStoredDrafts()).toBe(0);
  });

  test('is removed when another phone completes its consultation', async () => {
    const { api, consultationId, countStoredDrafts } = await setUpStepDraft();
    const consultation = api.state.getRecord('consultations', consultationId);
    api.state.putRecord('consultations', { ...consultation, status: 'complete' });
    expect(await countStoredDrafts()).toBe(0);
  });

  test('is removed when another phone deletes its consultation', async () => {
    const { api, consultationId, countStoredDrafts } = await setUpStepDraft();
    api.state.deleteRecord('consultations', consultationId);
    expect(await countStoredDrafts()).toBe(0);
  });
});

// The entries are what a released app has stored. Do not edit them: add a migration.
test('format version 1 is read with its records, queue, lost edits, drafts and cursor', async () => {
  const { api, device, getServerNotes } = await setUpDevice();
  const client = '{"id":"c1","name":"Mei","notes":"unsent","updatedAt":"2027-01-01T00:00:00.000Z"}';
  const entries = {
    formatVersion: '1',
    cursor: '7',
    isFirstSyncComplete: 'true',
    'maps/m1': '{"id":"m1","name":"Doll"}',
    'edits/clients/c1': `{"operation":"put","collection":"clients","id":"c1","mutationId":"e1","status":"queued","record":${client}}`,
    'lostEdits/e0': `{"mutationId":"e0","collection":"clients","cause":"newerEdit","record":${client}}`,
    'stepDrafts/k1/map': '{"id":"k1/map","consultationId":"k1","baseKey":"m1","value":{}}',
  };
  device.databases.set(`lashline-${api.state.user.id}`, new Map(Object.entries(entries)));

  await device.restart();

  expect(device.state).toMatchObject({
    sync: { cursor: 7, isFirstSyncComplete: true },
    stepDrafts: { ids: ['k1/map'] },
  });
  expect(device.listRecords('maps')).toMatchObject([{ name: 'Doll' }]);
  expect(selectLostEdits(device.state)).toMatchObject([{ cause: 'newerEdit' }]);
  await device.synchronize();
  expect(getServerNotes()).toContain('unsent');
});

test("format version 1 is read with the app's user and catalogue", async () => {
  const { device } = await setUpDevice();
  const entries = {
    formatVersion: '1',
    user: '{"id":"u1","role":"artist"}',
    catalogue: '{"styles":[{"id":"doll"}],"templates":[]}',
  };
  device.databases.set('lashline', new Map(Object.entries(entries)));

  await device.restart();

  expect(device.state).toMatchObject({
    session: { status: 'signedIn', user: { id: 'u1' }, deletionStatus: 'none' },
    catalogue: { styles: [{ id: 'doll' }] },
  });
});
