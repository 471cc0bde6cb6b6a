import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { HttpError } from '../http/HttpError';
import { MAX_STORED_EDGE_PIXELS, MAX_THUMBNAIL_EDGE_PIXELS, MAX_UPLOAD_PIXELS } from './limits';

export interface NormalizedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** Vector and document formats that sharp can also read are not photos. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

function createUnreadableImageError(): HttpError {
  const message = "That file isn't a photo we can read. Use a JPEG, PNG, WebP or HEIC image.";
  return new HttpError(415, 'not_an_image', message, 'file');
}

async function openImage(file: Buffer): Promise<Sharp> {
  const { format, compression, width, height } = await sharp(file, {
    limitInputPixels: false,
  }).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw createUnreadableImageError();
  if (width * height > MAX_UPLOAD_PIXELS) {
    const message = 'That photo is too large. Photos can be up to 64 megapixels.';
    throw new HttpError(413, 'too_large', message, 'file');
  }
  if (compression !== 'hevc') return sharp(file, { failOn: 'truncated' }).autoOrient();

  // sharp's prebuilt binaries have no HEVC decoder.
  const heic = await decodeHeic({ buffer: file });
  return sharp(heic.data, { raw: { width: heic.width, height: heic.height, channels: 4 } });
}

function fitInside(image: Sharp, edgePixels: number): Sharp {
  return image.resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Re-encodes an upload as upright sRGB JPEGs without metadata. */
export async function normalizeImage(file: Buffer): Promise<NormalizedImage> {
  try {
    const { data, info } = await fitInside(await openImage(file), MAX_STORED_EDGE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg({ quality: 90 })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await fitInside(sharp(data), MAX_THUMBNAIL_EDGE_PIXELS).jpeg().toBuffer();
    return { full: data, thumbnail, width: info.width, height: info.height };
  } catch (error) {
    throw error instanceof HttpError ? error : createUnreadableImageError();
  }
}
