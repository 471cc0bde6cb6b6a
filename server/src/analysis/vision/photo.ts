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

/**
 * Resamples the square from -0.5 to 0.5 of `region` as planar RGB from 0 to 1, `size` pixels on
 * each side. A reduction averages up to `maxSamplesPerAxis` squared bilinear samples per pixel.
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
  const step = 1 / (size * samplesPerAxis);
  const firstSample = mapToPhoto(region, { x: step / 2 - 0.5, y: step / 2 - 0.5 });
  const sampleWeight = 1 / (255 * samplesPerAxis ** 2);
  const planeLength = size * size;
  const planes = new Float32Array(3 * planeLength);

  for (let row = 0; row < size * samplesPerAxis; row += 1) {
    const rowOffset = Math.floor(row / samplesPerAxis) * size;
    for (let column = 0; column < size * samplesPerAxis; column += 1) {
      // Pixel centres are at half-integer coordinates.
      const x = firstSample.x + (column * xAxis.x + row * yAxis.x) * step - 0.5;
      const y = firstSample.y + (column * xAxis.y + row * yAxis.y) * step - 0.5;
      const isInside = x >= 0 && y >= 0 && x < width - 1 && y < height - 1;
      const left = Math.trunc(x);
      const top = Math.trunc(y);
      const outputIndex = rowOffset + Math.trunc(column / samplesPerAxis);

      for (let channel = 0; channel < 3; channel += 1) {
        let value = fillColor[channel]!;
        if (isInside) {
          const upper = (top * width + left) * 3 + channel;
          const lower = upper + width * 3;
          const upperValue = pixels[upper]! + (pixels[upper + 3]! - pixels[upper]!) * (x - left);
          const lowerValue = pixels[lower]! + (pixels[lower + 3]! - pixels[lower]!) * (x - left);
          value = upperValue + (lowerValue - upperValue) * (y - top);
        }
        planes[channel * planeLength + outputIndex]! += value * sampleWeight;
      }
    }
  }
  return planes;
}

/** Brightens dark planes in place, so that the landmarks depend less on exposure and skin tone. */
export function normalizeExposure(planes: Float32Array): Float32Array {
  let sum = 0;
  for (let index = 0; index < planes.length; index += 1) sum += planes[index]!;
  const gain = Math.min((TARGET_MEAN_VALUE * planes.length) / sum, MAX_EXPOSURE_GAIN);
  if (gain <= 1) return planes;
  for (let index = 0; index < planes.length; index += 1) {
    planes[index] = Math.min(1, planes[index]! * gain);
  }
  return planes;
}
