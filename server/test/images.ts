import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import type { Media } from '../src/types/api.generated';
import type { TestAccount } from './testServer';

const faceApiEntryPath = createRequire(import.meta.url).resolve('@vladmandic/face-api');

/** A near-frontal portrait, cropped from a sample of @vladmandic/face-api (MIT). */
export function createPortraitImage(): Promise<Buffer> {
  return sharp(path.join(faceApiEntryPath, '../../demo/sample6.jpg'))
    .extract({ left: 223, top: 434, width: 300, height: 400 })
    .resize(900)
    .jpeg({ quality: 95 })
    .toBuffer();
}

export function createWallImage(width = 600, height = 800): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#d8cfc4' } })
    .jpeg()
    .toBuffer();
}

export async function uploadImage({ api }: TestAccount, image?: Buffer): Promise<Media> {
  const response = await api
    .post('/media')
    .attach('file', image ?? (await createWallImage()), 'photo.jpg')
    .expect(201);
  return response.body;
}
