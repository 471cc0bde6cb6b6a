import sharp, { type Sharp } from 'sharp';
import { HttpError } from '../http/HttpError';
import { createWorkerPool } from '../workerPool';
import type { DecodedImage } from './heicWorker';
import { MAX_STORED_EDGE_PIXELS, MAX_THUMBNAIL_EDGE_PIXELS, MAX_UPLOAD_PIXELS } from './limits';

export interface NormalizedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** Vector and document formats that sharp can also read are not photos. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

/**
 * sharp's prebuilt binaries have no HEVC decoder. The WebAssembly one blocks its thread and never
 * frees memory, so it gets a single thread that ends when idle.
 */
const heicDecoderPool = createWorkerPool<Uint8Array, DecodedImage>('media/heicWorker', 1, 0);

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

  const { pixels, ...size } = await heicDecoderPool.run(file);
  return sharp(pixels, { raw: { ...size, channels: 4 } });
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
