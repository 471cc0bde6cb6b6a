import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';
import type { NormalizedImage } from './imageNormalization';

export type MediaSize = 'full' | 'thumbnail';

const MEDIA_SIZES: MediaSize[] = ['full', 'thumbnail'];

export function getMediaFilePath(
  config: Config,
  mediaId: string,
  size: MediaSize = 'full',
): string {
  return path.resolve(config.mediaDirectory, mediaId.slice(0, 2), `${mediaId}-${size}.jpg`);
}

export async function writeMediaFiles(
  config: Config,
  mediaId: string,
  image: NormalizedImage,
): Promise<void> {
  await mkdir(path.dirname(getMediaFilePath(config, mediaId)), { recursive: true });
  await Promise.all(
    MEDIA_SIZES.map((size) =>
      writeFile(getMediaFilePath(config, mediaId, size), image[size], { flush: true }),
    ),
  );
}

export async function deleteMediaFiles(config: Config, mediaId: string): Promise<void> {
  await Promise.all(
    MEDIA_SIZES.map((size) => rm(getMediaFilePath(config, mediaId, size), { force: true })),
  );
}
