import { domToCanvas } from 'modern-screenshot';
import type { DeviceServices, LocalImage } from '../../../src/services/device/DeviceServices';
import { fitWithinPhotoLimit, JPEG_QUALITY } from '../../../src/services/device/photoLimits';

async function encodeJpeg(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<LocalImage> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height };
}

/** Decodes an image upright and downscales it, as the phone's camera and picker do. */
export async function loadPhoto(url: string): Promise<LocalImage> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  const { width, height } = fitWithinPhotoLimit(image.naturalWidth, image.naturalHeight);
  return encodeJpeg(image, width, height);
}

export async function pickPhoto(): Promise<LocalImage | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? loadPhoto(URL.createObjectURL(file)) : null;
}

export const captureView: DeviceServices['captureView'] = async (view, width, height) => {
  const element = view.current;
  if (!(element instanceof HTMLElement)) throw new Error('captureView needs a mounted view');
  const canvas = await domToCanvas(element, {
    width: element.offsetWidth,
    height: element.offsetHeight,
    scale: width / element.offsetWidth,
  });
  return encodeJpeg(canvas, width, height);
};
