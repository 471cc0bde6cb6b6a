import {
  type Eye,
  getEyeCrop,
  type LashDesign,
  renderEyeSvg,
  renderLashesSvg,
  type Size,
} from '@lashline/lash-geometry';
import sharp from 'sharp';
import type { Style } from '../types/api.generated';

const PHOTO_CROP_ASPECT_RATIO = 2.6;
const PHOTO_CROP_WIDTH = 1040;
const JPEG_OPTIONS = { quality: 85 };

function getDesign({ zones, texture, overlayAsset }: Style): LashDesign {
  return { zones, texture, overlayAsset, rightEyeZones: null, method: 'extensions' };
}

/** Returns a JPEG of the style on the vector eye. */
export function drawStyleOnVectorEye(style: Style, size: Size): Promise<Buffer> {
  const svg = renderEyeSvg({ design: getDesign(style), hasBrow: false, ...size });
  return sharp(Buffer.from(svg)).jpeg(JPEG_OPTIONS).toBuffer();
}

/** The eye crop in whole pixels, limited to the photo. */
function getCropInsidePhoto(eyes: Eye[], photoSize: Size) {
  const crop = getEyeCrop(eyes, photoSize, PHOTO_CROP_ASPECT_RATIO);
  const x = Math.max(0, Math.floor(crop.x));
  const y = Math.max(0, Math.floor(crop.y));
  const width = Math.min(Math.ceil(crop.width), photoSize.width - x);
  const height = Math.min(Math.ceil(crop.height), photoSize.height - y);
  return { x, y, width, height };
}

/** Returns a JPEG of the photo's eyes wearing the style. */
export function drawStyleOnPhoto(
  style: Style,
  { filePath, eyes, ...photoSize }: Size & { filePath: string; eyes: Eye[] },
): Promise<Buffer> {
  const crop = getCropInsidePhoto(eyes, photoSize);
  const width = PHOTO_CROP_WIDTH;
  const height = Math.round((width * crop.height) / crop.width);
  const svg = renderLashesSvg({ eyes, design: getDesign(style), crop, width, height });
  return sharp(filePath)
    .extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
    .resize(width, height, { fit: 'fill' })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
