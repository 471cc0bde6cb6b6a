import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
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

/** Returns the full-size image, or undefined when it has been deleted. */
export function readMediaFile(config: Config, mediaId: string): Promise<Buffer | undefined> {
  return readFile(getMediaFilePath(config, mediaId)).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });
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
