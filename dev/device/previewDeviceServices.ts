import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { openAuthSession, requestAppleCredential } from './preview/authorization';
import { createPreviewCameraView } from './preview/cameraView';
import { captureView, pickPhoto } from './preview/images';
import { previewMediaFiles } from './preview/mediaFiles';
import { createPersistentDeviceStore } from './preview/persistentDeviceStore';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';
import { addBrowserDownloads } from './preview/sharing';
import { createPermissionService, createStateBackedServices } from './stateBackedServices';

/** Device services for the browser preview. `window.previewDevice` reads and sets their state. */
export function createPreviewDeviceServices(apiUrl: string): DeviceServices {
  const device = createPersistentDeviceStore();
  const services = createStateBackedServices(device);
  window.previewDevice = device;

  return {
    ...services,
    apiUrl,
    camera: {
      ...createPermissionService(device, 'cameraPermission'),
      CameraView: createPreviewCameraView(device),
    },
    pickPhoto,
    captureView,
    mediaFiles: previewMediaFiles,
    sharing: addBrowserDownloads(services.sharing),
    DateTimePicker: PreviewDateTimePicker,
    signInWithApple: (nonce) => requestAppleCredential(apiUrl, nonce),
    openAuthSession,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
