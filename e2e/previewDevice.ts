import type { Page } from '@playwright/test';
import type { DeviceState } from '../dev/device/deviceState';

/** Changes what the preview's stand-in device holds. Call it once the app has loaded. */
export function setDeviceState(page: Page, changes: Partial<DeviceState>): Promise<void> {
  return page.evaluate((values) => window.previewDevice.setState(values), changes);
}

export function getDeviceState(page: Page): Promise<DeviceState> {
  return page.evaluate(() => window.previewDevice.getState());
}

/** Puts a JPEG in front of the preview's camera, until the next reload. */
export function setCameraPhoto(page: Page, jpeg: Buffer): Promise<void> {
  return setDeviceState(page, {
    cameraPhotoUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  });
}
