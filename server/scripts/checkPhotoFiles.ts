import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { measureMilliseconds } from '../../scripts/timing';
import { startTestServer, type TestAccount } from '../test/testServer';

// Uploads and analyses every file of a directory that holds encodings of one portrait, and fails
// unless all give the same upright result without metadata.
const MAX_IRIS_OFFSET_FRACTION = 0.005;

async function checkFile({ api }: TestAccount, filePath: string) {
  const file = await readFile(filePath);
  const id = crypto.randomUUID();
  const uploadMs = await measureMilliseconds(() =>
    api.post('/media').field('id', id).attach('file', file, 'photo').expect(201),
  );
  const { width, height, exif, xmp } = await sharp((await api.get(`/media/${id}`)).body).metadata();
  await api.put(`/photos/${id}`).send({ mediaId: id, width, height, updatedAt: new Date() });
  let analysis = (await api.post('/analyses').send({ photoId: id })).body;
  while (analysis.status === 'pending') analysis = (await api.get(`/analyses/${analysis.id}`)).body;
  return {
    name: path.basename(filePath),
    uploadMs: Math.round(uploadMs),
    hasMetadata: Boolean(exif ?? xmp),
    eyeShape: analysis.eyeShape,
    irisX: analysis.eyes[0]?.irisCenter.x / width,
    irisY: analysis.eyes[0]?.irisCenter.y / height,
  };
}

const directory = process.argv[2];
if (!directory) throw new Error('Usage: npm run check:photo-files -- DIRECTORY');

const server = await startTestServer();
const account = await server.signUp();
const results = [];
for (const name of await readdir(directory)) {
  results.push(await checkFile(account, path.join(directory, name)));
}
await server.stop();
console.table(results);

const [reference] = results;
const matchCount = results.filter(
  ({ hasMetadata, eyeShape, irisX, irisY }) =>
    !hasMetadata &&
    eyeShape === reference?.eyeShape &&
    Math.hypot(irisX - (reference?.irisX ?? NaN), irisY - (reference?.irisY ?? NaN)) <
      MAX_IRIS_OFFSET_FRACTION,
).length;
console.log(`${matchCount} of ${results.length} files give the same result.`);
process.exitCode = matchCount === results.length ? 0 : 1;
