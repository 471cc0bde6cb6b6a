import { ApiRefusal } from '../../dev/inMemoryApi';
import { setUpDevice } from '../../tests/setUpDevice';
import { deleteAccountAndCache } from './thunks/account';
import { refreshUser } from './thunks/sync';

function throwUnauthorized(): never {
  throw new ApiRefusal(401, 'unauthorized', 'Sign in again.');
}

async function setUpDeviceWithLook() {
  const { api, device, saveLook, editNotes } = await setUpDevice();
  await saveLook({});
  await device.waitUntilSaved();

  return {
    api,
    device,
    editNotes,
    async receiveUnauthorized() {
      api.handlers['GET /account'] = throwUnauthorized;
      await expect(device.dispatch(refreshUser())).rejects.toThrow('Sign in again.');
    },
    async failDeletionOffline() {
      api.isOffline = true;
      await expect(device.dispatch(deleteAccountAndCache())).rejects.toThrow('Network Error');
      api.isOffline = false;
    },
    async getOutcome() {
      // The in-memory storage answers in microtasks, which all run before this macrotask.
      await new Promise<void>((resolve) => setTimeout(resolve));
      const storage = device.databases.get(`lashline-${api.state.user.id}`);
      const { status } = device.state.session;
      return { status, hasCache: !!storage?.size, hasFiles: device.files.size > 0 };
    },
  };
}

const WIPED = { status: 'signedOut', hasCache: false, hasFiles: false };
const EXPIRED = { status: 'expired', hasCache: true, hasFiles: true };

test('wipes the phone when another request answers 401 during the deletion', async () => {
  const { api, device, receiveUnauthorized, getOutcome } = await setUpDeviceWithLook();
  api.handlers['DELETE /account'] = receiveUnauthorized;

  await device.dispatch(deleteAccountAndCache());

  expect(await getOutcome()).toEqual(WIPED);
});

test('wipes the phone when a 401 follows a deletion without a response', async () => {
  const { failDeletionOffline, receiveUnauthorized, getOutcome } = await setUpDeviceWithLook();
  await failDeletionOffline();

  await receiveUnauthorized();

  expect(await getOutcome()).toEqual(WIPED);
});

test('wipes the phone when a 401 follows a deletion without a response and a restart', async () => {
  const { device, failDeletionOffline, receiveUnauthorized, getOutcome } =
    await setUpDeviceWithLook();
  await failDeletionOffline();
  await device.restart();

  await receiveUnauthorized();

  expect(await getOutcome()).toEqual(WIPED);
});

test('wipes the phone when a 401 follows a restart during the deletion', async () => {
  const { api, device, receiveUnauthorized, getOutcome } = await setUpDeviceWithLook();
  await new Promise<void>((resolve) => {
    api.handlers['DELETE /account'] = () => new Promise(() => resolve(device.restart()));
    void device.dispatch(deleteAccountAndCache());
  });

  await receiveUnauthorized();

  expect(await getOutcome()).toEqual(WIPED);
});

test('a repeated deletion succeeds when the first one was applied without a response', async () => {
  const { api, device, failDeletionOffline, getOutcome } = await setUpDeviceWithLook();
  await failDeletionOffline();
  api.handlers['DELETE /account'] = throwUnauthorized;

  await device.dispatch(deleteAccountAndCache());

  expect(await getOutcome()).toEqual(WIPED);
});

test('wipes the phone on a 401 when the server has all of its work', async () => {
  const { device, receiveUnauthorized, getOutcome } = await setUpDeviceWithLook();
  await device.synchronize();

  await receiveUnauthorized();

  expect(await getOutcome()).toEqual({ ...WIPED, status: 'expired' });
});

test('keeps unsent work on a 401 once a sync has shown that the deletion failed', async () => {
  const { device, editNotes, failDeletionOffline, receiveUnauthorized, getOutcome } =
    await setUpDeviceWithLook();
  await failDeletionOffline();
  await device.synchronize();
  editNotes('unsent');

  await receiveUnauthorized();

  expect(await getOutcome()).toEqual(EXPIRED);
});

test('keeps unsent work when the deletion itself answers 401', async () => {
  const { api, device, getOutcome } = await setUpDeviceWithLook();
  api.handlers['DELETE /account'] = throwUnauthorized;

  await expect(device.dispatch(deleteAccountAndCache())).rejects.toThrow('Sign in again.');

  expect(await getOutcome()).toEqual(EXPIRED);
});
