// Planes are a square image as the networks take it: all red values, then green, then blue, from 0 to 1.
const TARGET_MEAN_VALUE = 0.45;
const MAX_EXPOSURE_GAIN = 4;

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

/** Maps the values to the range from -1 to 1, in place. */
export function toSignedRange(planes: Float32Array): Float32Array {
  for (let index = 0; index < planes.length; index += 1) planes[index] = planes[index]! * 2 - 1;
  return planes;
}
