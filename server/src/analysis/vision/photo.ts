import sharp from 'sharp';
import { MAX_STORED_EDGE_PIXELS } from '../../media/limits';
import type { Point } from './geometry';

type Color = [red: number, green: number, blue: number];

export interface Photo {
  /** Interleaved 8-bit RGB. */
  pixels: Uint8Array;
  width: number;
  height: number;
  /** What sampling returns outside the photo. */
  fillColor: Color;
}

/** Clamping to the edge instead would shrink the contour of an eye that fills the photo. */
function getBorderColor(pixels: Uint8Array, width: number): Color {
  const lastRowOffset = pixels.length - width * 3;
  const getChannelMean = (channel: number) => {
    let sum = 0;
    for (let offset = channel; offset < width * 3; offset += 3) {
      sum += pixels[offset]! + pixels[lastRowOffset + offset]!;
    }
    return Math.round(sum / (2 * width));
  };
  return [getChannelMean(0), getChannelMean(1), getChannelMean(2)];
}

export async function decodePhoto(source: string | Buffer): Promise<Photo> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { pixels: data, width, height, fillColor: getBorderColor(data, width) };
}

export function isInsidePhoto({ width, height }: Photo, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}
