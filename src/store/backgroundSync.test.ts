import { setUpDevice } from '../../tests/setUpDevice';
import { startBackgroundSync } from './backgroundSync';
import { selectUser } from './selectors';
import { updateUser } from './slices/sessionSlice';
import { setNetworkConnected } from './slices/syncSlice';
import { refreshUser } from './thunks/sync';

async function setUpPollingDevice() {
  const setup = await setUpDevice();
  jest.useFakeTimers();
  setup.device.dispatch(setNetworkConnected(true));
  return { ...setup, stopSync: startBackgroundSync(setup.device) };
}

afterEach(() => jest.useRealTimers());

test("pulls another phone's edit within 10 s", async () => {
  const { api, client, getLocalNotes } = await setUpPollingDevice();
  api.state.putRecord('clients', { ...client, notes: 'from another phone' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getLocalNotes()).toEqual(['from another phone']);
});

test("pulls another phone's edit within 10 s during a slow upload", async () => {
  const { api, client, saveLook, getLocalNotes, listWrites } = await setUpPollingDevice();
  api.handlers['POST /media'] = () => new Promise<never>(() => {});
  await saveLook({});
  await jest.advanceTimersByTimeAsync(10_000);

  api.state.putRecord('clients', { ...client, notes: 'from another phone' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listWrites()).toEqual(['POST /media']);
  expect(getLocalNotes()).toEqual(['from another phone']);
});

test('sends the queue once an unreachable server answers again', async () => {
  const { api, editNotes, getServerNotes } = await setUpPollingDevice();
  api.isOffline = true;
  editNotes('unsent');
  await jest.advanceTimersByTimeAsync(30_000);

  api.isOffline = false;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getServerNotes()).toEqual(['unsent']);
});

test('fetches a name and a role changed on another phone within 60 s', async () => {
  const { api, device } = await setUpPollingDevice();
  api.state.user = { ...api.state.user, displayName: 'Maya Lee', role: 'diy' };
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectUser(device.state)).toMatchObject({ displayName: 'Maya Lee', role: 'diy' });
});

test('keeps a profile that was saved while the user was being fetched', async () => {
  const { api, device } = await setUpDevice();
  api.handlers['GET /account'] = () => {
    device.dispatch(updateUser({ ...api.state.user, displayName: 'Saved' }));
    return { ...api.state.user, displayName: 'Stale' };
  };
  await device.dispatch(refreshUser());
  expect(selectUser(device.state)?.displayName).toBe('Saved');
});

test('makes no request after it is stopped', async () => {
  const { api, stopSync } = await setUpPollingDevice();
  const requestCount = api.requests.length;
  stopSync();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(api.requests).toHaveLength(requestCount);
});
