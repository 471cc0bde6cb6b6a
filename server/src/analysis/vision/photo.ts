import sharp from 'sharp';
import { MAX_STORED_EDGE_PIXELS } from '../../media/limits';
import { type Frame, getFrameSize, mapToPhoto, type Point } from './geometry';
import { clampValue } from './statistics';

type Color = [red: number, green: number, blue: number];

export interface Photo {
  /** Interleaved 8-bit RGB. */
  pixels: Uint8Array;
  width: number;
  height: number;
  /** What sampling returns outside the photo. */
  fillColor: Color;
}

const MAX_SAMPLES_PER_AXIS = 3;

/** Clamping to the edge instead would shrink the contour of an eye that fills the photo. */
function getBorderColor(pixels: Uint8Array, width: number): Color {
  const lastRowOffset = pixels.length - width * 3;
  const getChannelMean = (channel: number) => {
    let sum = 0;
    for (let offset = channel; offset < width * 3; offset += 3) {
      sum += pixels[offset]! + pixels[lastRowOffset + offset]!;
    }
    return sum / (2 * width);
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

/** Adds the bilinearly interpolated colour at (x, y) to `sum`. */
function addColor(photo: Photo, x: number, y: number, sum: Float64Array): void {
  const { pixels, width, height, fillColor } = photo;
  if (!(x >= 0.5 && y >= 0.5 && x < width - 0.5 && y < height - 0.5)) {
    for (let channel = 0; channel < 3; channel += 1) sum[channel]! += fillColor[channel]!;
    return;
  }
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  const rightWeight = x - 0.5 - column;
  const bottomWeight = y - 0.5 - row;
  for (let channel = 0; channel < 3; channel += 1) {
    const top = (row * width + column) * 3 + channel;
    const bottom = top + width * 3;
    const topValue = pixels[top]! + (pixels[top + 3]! - pixels[top]!) * rightWeight;
    const bottomValue = pixels[bottom]! + (pixels[bottom + 3]! - pixels[bottom]!) * rightWeight;
    sum[channel]! += topValue + (bottomValue - topValue) * bottomWeight;
  }
}

/**
 * Resamples the square from -0.5 to 0.5 of `region` as planar RGB from 0 to 1, `size` pixels
 * on each side. A reduction averages up to `maxSamplesPerAxis` squared samples per pixel.
 */
export function sampleRegion(
  photo: Photo,
  region: Frame,
  size: number,
  maxSamplesPerAxis = MAX_SAMPLES_PER_AXIS,
): Float32Array {
  const sampleCount = clampValue(Math.round(getFrameSize(region) / size), 1, maxSamplesPerAxis);
  const step = 1 / (size * sampleCount);
  const { x: startX, y: startY } = mapToPhoto(region, { x: step / 2 - 0.5, y: step / 2 - 0.5 });
  const { xAxis, yAxis } = region;
  const planes = new Float32Array(3 * size * size);
  const sum = new Float64Array(3);

  for (let index = 0; index < size * size; index += 1) {
    sum[0] = sum[1] = sum[2] = 0;
    const firstColumn = (index % size) * sampleCount;
    const firstRow = Math.floor(index / size) * sampleCount;
    for (let row = firstRow; row < firstRow + sampleCount; row += 1) {
      for (let column = firstColumn; column < firstColumn + sampleCount; column += 1) {
        const x = startX + (column * xAxis.x + row * yAxis.x) * step;
        const y = startY + (column * xAxis.y + row * yAxis.y) * step;
        addColor(photo, x, y, sum);
      }
    }
    for (let channel = 0; channel < 3; channel += 1) {
      planes[channel * size * size + index] = sum[channel]! / (255 * sampleCount ** 2);
    }
  }
  return planes;
}

const lumaColorSum = new Float64Array(3);

/** Returns luma from 0 to 255 at a point that is given in the coordinates of `frame`. */
export function sampleLuma(photo: Photo, frame: Frame, point: Point): number {
  const { x, y } = mapToPhoto(frame, point);
  lumaColorSum.fill(0);
  addColor(photo, x, y, lumaColorSum);
  return 0.299 * lumaColorSum[0]! + 0.587 * lumaColorSum[1]! + 0.114 * lumaColorSum[2]!;
}

/** Differences of this value do not depend on exposure. The offset limits noise in shadows. */
export function toLogLuma(luma: number): number {
  return Math.log(luma + 8);
}
