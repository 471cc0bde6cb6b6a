// A region is the square from -0.5 to 0.5 of a frame.
import { type Frame, getFrameSize, mapToPhoto } from './geometry';
import type { Photo } from './photo';

const MAX_SAMPLES_PER_AXIS = 3;

/** Returns the first of `count` by `count` sample positions in photo pixels, and the steps. */
function createGrid(region: Frame, count: number) {
  const start = mapToPhoto(region, { x: 0.5 / count - 0.5, y: 0.5 / count - 0.5 });
  return {
    startX: start.x,
    startY: start.y,
    columnStepX: region.xAxis.x / count,
    columnStepY: region.xAxis.y / count,
    rowStepX: region.yAxis.x / count,
    rowStepY: region.yAxis.y / count,
  };
}

function createFilledPlanes({ fillColor }: Photo, planeLength: number): Float32Array {
  const planes = new Float32Array(3 * planeLength);
  fillColor.forEach((value, channel) =>
    planes.fill(value / 255, channel * planeLength, (channel + 1) * planeLength),
  );
  return planes;
}

/** Returns planes of `size` pixels on each side, with one bilinear sample per pixel. */
export function interpolateRegion(photo: Photo, region: Frame, size: number): Float32Array {
  const { pixels, width, height } = photo;
  const { startX, startY, columnStepX, columnStepY, rowStepX, rowStepY } = createGrid(region, size);
  const planeLength = size * size;
  const planes = createFilledPlanes(photo, planeLength);

  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      // Pixel centres are at half-integer coordinates.
      const x = startX - 0.5 + column * columnStepX + row * rowStepX;
      const y = startY - 0.5 + column * columnStepY + row * rowStepY;
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;

      const left = Math.floor(x);
      const top = Math.floor(y);
      const lowerWeight = (y - top) / 255;
      const upperWeight = 1 / 255 - lowerWeight;
      const upperRight = upperWeight * (x - left);
      const upperLeft = upperWeight - upperRight;
      const lowerRight = lowerWeight * (x - left);
      const lowerLeft = lowerWeight - lowerRight;
      for (let channel = 0; channel < 3; channel += 1) {
        const upper = (top * width + left) * 3 + channel;
        const lower = upper + width * 3;
        planes[channel * planeLength + row * size + column] =
          pixels[upper]! * upperLeft +
          pixels[upper + 3]! * upperRight +
          pixels[lower]! * lowerLeft +
          pixels[lower + 3]! * lowerRight;
      }
    }
  }
  return planes;
}

/** Returns planes of `size` pixels on each side, each the mean of the photo's nearest pixels. */
export function averageRegion(
  photo: Photo,
  region: Frame,
  size: number,
  samplesPerAxis: number,
): Float32Array {
  const { pixels, width, height, fillColor } = photo;
  const grid = createGrid(region, size * samplesPerAxis);
  const { startX, startY, columnStepX, columnStepY, rowStepX, rowStepY } = grid;
  const sampleWeight = 1 / (255 * samplesPerAxis ** 2);
  const planeLength = size * size;
  const planes = new Float32Array(3 * planeLength);

  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let v = row * samplesPerAxis; v < (row + 1) * samplesPerAxis; v += 1) {
        for (let u = column * samplesPerAxis; u < (column + 1) * samplesPerAxis; u += 1) {
          const x = startX + u * columnStepX + v * rowStepX;
          const y = startY + u * columnStepY + v * rowStepY;
          if (x >= 0 && y >= 0 && x < width && y < height) {
            const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
            red += pixels[offset]!;
            green += pixels[offset + 1]!;
            blue += pixels[offset + 2]!;
          } else {
            red += fillColor[0];
            green += fillColor[1];
            blue += fillColor[2];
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

/** Interpolates, or averages where the photo is reduced so much that interpolation would alias. */
export function sampleRegion(photo: Photo, region: Frame, size: number): Float32Array {
  const reduction = getFrameSize(region) / size;
  const samplesPerAxis = Math.min(Math.round(Math.sqrt(reduction)), MAX_SAMPLES_PER_AXIS);
  return samplesPerAxis > 1
    ? averageRegion(photo, region, size, samplesPerAxis)
    : interpolateRegion(photo, region, size);
}
