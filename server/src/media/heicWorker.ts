import decode from 'heic-decode';
import { MAX_UPLOAD_PIXELS } from './limits';

export interface DecodedImage {
  /** RGBA, already upright. */
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

export default async function decodeHeicImage(file: Uint8Array): Promise<DecodedImage> {
  const [image] = await decode.all({ buffer: file });
  // The first image can differ from the primary one, whose size the caller has checked.
  if (!image || image.width * image.height > MAX_UPLOAD_PIXELS) {
    throw new Error(`Expected a HEIC image of at most ${MAX_UPLOAD_PIXELS} pixels`);
  }
  const { data, width, height } = await image.decode();
  return { pixels: data, width, height };
}
