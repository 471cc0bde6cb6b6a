import { captureRef } from 'react-native-view-shot';
import type { DeviceServices } from '../DeviceServices';
import { JPEG_QUALITY } from '../photoLimits';

export const captureView: DeviceServices['captureView'] = async (view, width, height) => {
  const options = { format: 'jpg', quality: JPEG_QUALITY, width, height, sizeUnit: 'px' } as const;
  // iOS returns a path, and Android a file:// URI.
  const location = await captureRef(view, options);
  return { uri: location.startsWith('/') ? `file://${location}` : location, width, height };
};
