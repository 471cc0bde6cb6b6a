import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** Near-frontal adults in the demo photos of @vladmandic/face-api (MIT). */
const TEST_PORTRAITS = [
  { fileName: 'sample6.jpg', crop: { left: 223, top: 434, width: 300, height: 400 } },
  { fileName: 'sample3.jpg', crop: { left: 526, top: 263, width: 300, height: 400 } },
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (!item) throw new Error('PHOTO_DIRECTORY contains no JPEG or PNG file.');
  return item;
}

/** Returns a JPEG of one face: from PHOTO_DIRECTORY in name order if it is set, else a test one. */
export function loadPortrait(index = 0): Promise<Buffer> {
  const photoDirectory = process.env.PHOTO_DIRECTORY;
  if (photoDirectory) {
    const fileNames = readdirSync(photoDirectory).filter((name) => /\.(jpe?g|png)$/i.test(name));
    const filePath = path.join(photoDirectory, getCyclicItem(fileNames.sort(), index));
    return sharp(filePath).jpeg({ quality: 90 }).toBuffer();
  }
  const { fileName, crop } = getCyclicItem(TEST_PORTRAITS, index);
  const filePath = require.resolve(`@vladmandic/face-api/demo/${fileName}`);
  return sharp(filePath).extract(crop).resize(900).jpeg({ quality: 90 }).toBuffer();
}

/** Returns a JPEG without a face. */
export function createWallPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 900, height: 1200, channels: 3, background: '#d8d2c4' } })
    .jpeg()
    .toBuffer();
}
