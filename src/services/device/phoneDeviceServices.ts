import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { getTimeZone } from 'react-native-localize';
import { openSettings } from 'react-native-permissions';
import { resolveApiUrl } from '../../config/apiUrl';
import type { DeviceServices } from './DeviceServices';
import { signInWithApple } from './phone/appleSignIn';
import { openAuthSession } from './phone/authSession';
import { startBackgroundFetch } from './phone/backgroundFetch';
import { calendar } from './phone/calendar';
import { camera } from './phone/camera';
import { captureView } from './phone/captureView';
import { playHaptic } from './phone/haptics';
import { mediaFiles } from './phone/mediaFiles';
import { notifications } from './phone/notifications';
import { PhoneDateTimePicker } from './phone/PhoneDateTimePicker';
import { pickPhoto } from './phone/photoPicker';
import { sessionToken } from './phone/sessionToken';
import { sharing } from './phone/sharing';
import { deleteTemporaryFiles } from './phone/temporaryFiles';

export const phoneDeviceServices: DeviceServices = {
  apiUrl: resolveApiUrl({
    configuredUrl: Config.API_URL,
    isDevelopment: __DEV__,
    platform: Platform.OS,
  }),
  camera,
  pickPhoto,
  mediaFiles,
  deleteTemporaryFiles,
  captureView,
  sessionToken,
  sharing,
  playHaptic,
  DateTimePicker: PhoneDateTimePicker,
  notifications,
  signInWithApple,
  calendar,
  openAuthSession,
  startBackgroundFetch,
  getTimeZone,
  openSystemSettings: () => openSettings(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
