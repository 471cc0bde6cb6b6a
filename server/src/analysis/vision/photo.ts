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
/** Averaged samples this far apart read the nearest pixel, which is faster than interpolating. */
const MIN_NEAREST_SPACING_PIXELS = 2;
const TARGET_MEAN_VALUE = 0.45;
const MAX_EXPOSURE_GAIN = 4;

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

function interpolateChannel(
  pixels: Uint8Array,
  offset: number,
  rowLength: number,
  xFraction: number,
  yFraction: number,
): number {
  const topLeft = pixels[offset]!;
  const bottomLeft = pixels[offset + rowLength]!;
  const top = topLeft + (pixels[offset + 3]! - topLeft) * xFraction;
  const bottom = bottomLeft + (pixels[offset + rowLength + 3]! - bottomLeft) * xFraction;
  return top + (bottom - top) * yFraction;
}

/**
 * Resamples the square from -0.5 to 0.5 of `region` as planar RGB from 0 to 1, `size` pixels on
 * each side. A reduction averages up to `maxSamplesPerAxis` squared samples per pixel.
 */
export function sampleRegion(
  photo: Photo,
  region: Frame,
  size: number,
  maxSamplesPerAxis = MAX_SAMPLES_PER_AXIS,
): Float32Array {
  const { pixels, width, height, fillColor } = photo;
  const { xAxis, yAxis } = region;
  const reduction = getFrameSize(region) / size;
  const samplesPerAxis = clampValue(Math.round(Math.sqrt(reduction)), 1, maxSamplesPerAxis);
  const isInterpolated =
    samplesPerAxis === 1 || reduction / samplesPerAxis < MIN_NEAREST_SPACING_PIXELS;
  const step = 1 / (size * samplesPerAxis);
  const firstSample = mapToPhoto(region, { x: step / 2 - 0.5, y: step / 2 - 0.5 });
  // Pixel centres are at half-integer coordinates.
  const startX = firstSample.x - 0.5;
  const startY = firstSample.y - 0.5;
  const columnStepX = xAxis.x * step;
  const columnStepY = xAxis.y * step;
  const rowStepX = yAxis.x * step;
  const rowStepY = yAxis.y * step;
  const sampleWeight = 1 / (255 * samplesPerAxis ** 2);
  const planeLength = size * size;
  const planes = new Float32Array(3 * planeLength);
  const rowLength = width * 3;

  // This loop runs for every network input, so the channels are written out.
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let v = row * samplesPerAxis; v < (row + 1) * samplesPerAxis; v += 1) {
        for (let u = column * samplesPerAxis; u < (column + 1) * samplesPerAxis; u += 1) {
          const x = startX + u * columnStepX + v * rowStepX;
          const y = startY + u * columnStepY + v * rowStepY;
          if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) {
            red += fillColor[0];
            green += fillColor[1];
            blue += fillColor[2];
          } else if (isInterpolated) {
            const left = Math.floor(x);
            const top = Math.floor(y);
            const offset = top * rowLength + left * 3;
            red += interpolateChannel(pixels, offset, rowLength, x - left, y - top);
            green += interpolateChannel(pixels, offset + 1, rowLength, x - left, y - top);
            blue += interpolateChannel(pixels, offset + 2, rowLength, x - left, y - top);
          } else {
            const offset = Math.floor(y + 0.5) * rowLength + Math.floor(x + 0.5) * 3;
            red += pixels[offset]!;
            green += pixels[offset + 1]!;
            blue += pixels[offset + 2]!;
          }
        }
      }
      const index = row * size + column;
      planes[index] = red * sampleWeight;
      planes[planeLength + index] = green * sampleWeight;
      planes[2 * planeLength + index] = blue * sampleWeight;
    }
  }
  return planes;
}

export function mirrorPlanes(planes: Float32Array, size: number): Float32Array {
  const mirrored = planes.slice();
  for (let offset = 0; offset < planes.length; offset += size) {
    mirrored.subarray(offset, offset + size).reverse();
  }
  return mirrored;
}

/** Brightens dark planes in place, so that the landmarks depend less on exposure and skin tone. */
export function normalizeExposure(planes: Float32Array): Float32Array {
  let sum = 0;
  for (let index = 0; index < planes.length; index += 1) sum += planes[index]!;
  const gain = Math.min((TARGET_MEAN_VALUE * planes.length) / sum, MAX_EXPOSURE_GAIN);
  if (gain <= 1) return planes;
  for (let index = 0; index < planes.length; index += 1) {
    const value = planes[index]! * gain;
    planes[index] = value < 1 ? value : 1;
  }
  return planes;
}
