import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { DeviceServices } from '../DeviceServices';

const service = 'com.lashline.app.session';

export const sessionToken: DeviceServices['sessionToken'] = {
  async load() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async save(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
