import { randomUUID } from 'node:crypto';
import type { Request } from 'express';
import { runTransaction } from '../database/transaction';
import { createFieldError, requireFound } from '../http/HttpError';
import { enqueueJob } from '../jobs/enqueue';
import type { Media } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { writeMediaFiles } from './files';
import { normalizeImage } from './imageNormalization';
import { insertMedia, selectMedia } from './queries';

/** How long an upload waits for a record that refers to it; a phone can be offline in between. */
const UNREFERENCED_MEDIA_LIFETIME_MS = 30 * 24 * 3600 * 1000;

export function getUploadedFile({ files }: Pick<Request, 'files'>): Buffer {
  const file = Array.isArray(files) ? files[0] : undefined;
  if (!file) throw createFieldError('file', 'Choose a photo to upload.');
  return file.buffer;
}

/** Stores an image. Repeating an upload with the same mediaId returns the first one. */
export async function storeImage(
  { pool, config }: Dependencies,
  ownerId: string,
  file: Buffer,
  mediaId: string = randomUUID(),
): Promise<Media> {
  const image = await normalizeImage(file);
  return runTransaction(pool, async (transaction) => {
    const { width, height } = image;
    const media = await insertMedia(transaction, ownerId, { mediaId, width, height });
    if (!media) return requireFound(await selectMedia(transaction, ownerId, mediaId));

    await writeMediaFiles(config, media.mediaId, image);
    const runAt = new Date(Date.now() + UNREFERENCED_MEDIA_LIFETIME_MS);
    // A trigger removes the job by this key when the row is deleted earlier.
    const jobKey = `delete_unreferenced_media:${media.mediaId}`;
    await enqueueJob(transaction, 'delete_unreferenced_media', { mediaId }, { runAt, jobKey });
    return media;
  });
}
