import { expect, test } from 'vitest';
import { createFrame } from './geometry';
import type { Photo } from './photo';
import { sampleRegion } from './regionSampling';

const PHOTO_SIZE = 100;
const FILL_VALUE = 200;

/** Each pixel's red is its column, and its green is its row. */
const photo: Photo = {
  pixels: Uint8Array.from(
    Array.from({ length: PHOTO_SIZE ** 2 }, (_, index) => [
      index % PHOTO_SIZE,
      Math.floor(index / PHOTO_SIZE),
      0,
    ]).flat(),
  ),
  width: PHOTO_SIZE,
  height: PHOTO_SIZE,
  fillColor: [FILL_VALUE, FILL_VALUE, FILL_VALUE],
};

/** Samples 2 by 2 pixels, and returns their values on the photo's scale. */
function sampleChannels(centerX: number, regionSize: number, angleRadians = 0) {
  const region = createFrame({ x: centerX, y: 30 }, regionSize, angleRadians);
  const values = [...sampleRegion(photo, region, 2)].map((value) => Math.round(value * 2550) / 10);
  return { red: values.slice(0, 4), green: values.slice(4, 8) };
}

test('a region at the scale of the photo gives its pixels', () => {
  expect(sampleChannels(50, 2)).toEqual({ red: [49, 50, 49, 50], green: [29, 29, 30, 30] });
});

test('a region between pixels is interpolated', () => {
  expect(sampleChannels(50.5, 2).red).toEqual([49.5, 50.5, 49.5, 50.5]);
});

test('a reduced region gives the mean of the pixels that each sample covers', () => {
  expect(sampleChannels(50, 18).red).toEqual([45, 54, 45, 54]);
});

test("a quarter turn makes the region's rows run down the photo", () => {
  expect(sampleChannels(50, 2, Math.PI / 2).green).toEqual([29, 30, 29, 30]);
});

test.each([2, 18])('a region of %i pixels outside the photo has the fill colour', (size) => {
  expect(sampleChannels(-50, size).red).toEqual(Array(4).fill(FILL_VALUE));
});
