import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createPortraitImage, createWallImage, uploadImage } from '../../test/images';
import { createPhoto } from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import { runWaitingJobs } from '../../test/waitingJobs';
import { enqueueJob } from '../jobs/enqueue';
import { getMediaFilePath } from './files';
import { MAX_UPLOAD_BYTES } from './limits';

const server = await setUpTestServer();
const account = await server.signUp();

function postFile(file: Buffer, id: string = randomUUID()) {
  return account.api.post('/media').field('id', id).attach('file', file, 'photo.jpg');
}

async function readMetadata(mediaId: string, query = '') {
  const response = await account.api.get(`/media/${mediaId}${query}`).expect(200);
  return sharp(response.body).metadata();
}

test('a large photo is stored at 1600 px', async () => {
  const media = await uploadImage(account, await createWallImage(4000, 3000));

  expect(await readMetadata(media.mediaId)).toMatchObject({ width: 1600, height: 1200 });
});

test('the thumbnail is 720 px', async () => {
  const media = await uploadImage(account, await createWallImage(4000, 3000));

  expect((await readMetadata(media.mediaId, '?size=thumbnail')).width).toBe(720);
});

test('the EXIF orientation is applied to the pixels', async () => {
  const sidewaysImage = sharp(await createWallImage(800, 600)).withMetadata({ orientation: 6 });

  const media = await uploadImage(account, await sidewaysImage.toBuffer());

  expect(media).toMatchObject({ width: 600, height: 800 });
});

test('the GPS position is removed', async () => {
  const taggedImage = sharp(await createWallImage()).withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });

  const media = await uploadImage(account, await taggedImage.toBuffer());

  expect((await readMetadata(media.mediaId)).exif).toBeUndefined();
});

test('a CMYK photo is stored as sRGB', async () => {
  const cmykImage = sharp(await createWallImage()).toColourspace('cmyk');

  const media = await uploadImage(account, await cmykImage.toBuffer());

  expect((await readMetadata(media.mediaId)).space).toBe('srgb');
});

test('transparency becomes white', async () => {
  const create = { width: 8, height: 8, channels: 4, background: 'transparent' } as const;
  const { mediaId } = await uploadImage(account, await sharp({ create }).png().toBuffer());

  const { body } = await account.api.get(`/media/${mediaId}`);

  expect((await sharp(body).raw().toBuffer())[0]).toBe(255);
});

test('a repeated upload with the same id returns the first image', async () => {
  const id = randomUUID();
  await postFile(await createWallImage(100, 100), id);

  const response = await postFile(await createWallImage(200, 200), id);

  expect(response.body).toEqual({ mediaId: id, width: 100, height: 100 });
});

test.each([
  ['text', async () => Buffer.from('not a photo')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['a truncated JPEG', async () => (await createPortraitImage()).subarray(0, 20_000)],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
])('%s is refused as not an image', async (_name, createFile) => {
  const response = await postFile(await createFile());

  expect(response).toMatchObject({ status: 415, body: { code: 'not_an_image' } });
});

test('a file above 25 MB is refused', async () => {
  const response = await postFile(Buffer.alloc(MAX_UPLOAD_BYTES + 1));

  expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('an image above 64 megapixels is refused', async () => {
  const response = await postFile(await createWallImage(8100, 8000));

  expect(response.body.message).toContain('64 megapixels');
});

describe('the file of an upload', () => {
  async function checkFileExists(mediaId: string): Promise<boolean> {
    await runWaitingJobs(server, 'delete_media_files');
    return existsSync(getMediaFilePath(server.dependencies.config, mediaId));
  }

  test('is deleted when no record refers to it in time', async () => {
    const { mediaId } = await uploadImage(account);

    await runWaitingJobs(server, 'delete_unreferenced_media');

    expect(await checkFileExists(mediaId)).toBe(false);
  });

  test('is kept while a record refers to it', async () => {
    const { mediaId } = await createPhoto(account);

    await runWaitingJobs(server, 'delete_unreferenced_media');

    expect(await checkFileExists(mediaId)).toBe(true);
  });

  test('is kept by the late deletion job of an earlier upload with its id', async () => {
    const { mediaId } = await uploadImage(account);

    await enqueueJob(server.pool, 'delete_media_files', { mediaId });

    expect(await checkFileExists(mediaId)).toBe(true);
  });
});
