import { launchImageLibrary } from 'react-native-image-picker';
import type { LocalImage } from '../DeviceServices';
import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from '../photoLimits';

/** The system picker needs no permission, so it also works with limited or no library access. */
export async function pickPhoto(): Promise<LocalImage | null> {
  const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
    quality: JPEG_QUALITY,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  const { uri, width, height } = assets?.[0] ?? {};
  if (!uri || !width || !height) {
    throw new Error(`The picker returned no readable image: ${errorCode} ${errorMessage}`);
  }
  return { uri, width, height };
}
