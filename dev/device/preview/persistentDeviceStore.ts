import { createDeviceStateStore, type DeviceStateStore } from '../deviceState';

declare global {
  interface Window {
    previewDevice: DeviceStateStore;
  }
}

const STORAGE_KEY = 'lashline-preview-device';

/** A device state that survives a reload, as a phone's survives a restart. */
export function createPersistentDeviceStore(): DeviceStateStore {
  const store = createDeviceStateStore(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  store.subscribe(() => {
    // A photo's data URL can exceed the quota of localStorage.
    const state = { ...store.getState(), cameraPhotoUrl: null };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  });
  return store;
}
