import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPortraitImage, createWallImage, uploadImage } from '../../test/images';
import { setUpTestServer } from '../../test/setUpTestServer';
import { getMediaFilePath } from './files';
import { MAX_UPLOAD_BYTES } from './limits';
import { deleteMediaIfUnreferenced } from './queries';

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

test('deleting the media row deletes its file', async () => {
  const { mediaId } = await uploadImage(account);
  const filePath = getMediaFilePath(server.dependencies.config, mediaId);
  expect(existsSync(filePath)).toBe(true);

  await deleteMediaIfUnreferenced(server.pool, mediaId);

  await expect.poll(() => existsSync(filePath), { timeout: 10_000 }).toBe(false);
});
