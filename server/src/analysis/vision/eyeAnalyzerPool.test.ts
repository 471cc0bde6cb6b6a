import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createPortraitImage } from '../../../test/images';
import { createEyeAnalyzerPool } from './eyeAnalyzerPool';

const analyzer = createEyeAnalyzerPool(1);
const directory = await mkdtemp(path.join(tmpdir(), 'lashline-photos-'));

afterAll(async () => {
  await analyzer.close();
  await rm(directory, { recursive: true });
});

test('analyses the next photo after a file that cannot be decoded', async () => {
  const textPath = path.join(directory, 'text.jpg');
  const portraitPath = path.join(directory, 'portrait.jpg');
  await writeFile(textPath, 'not an image');
  await writeFile(portraitPath, await createPortraitImage());

  await expect(analyzer.analyzePhoto(textPath)).rejects.toThrow(/unsupported image format/);
  expect((await analyzer.analyzePhoto(portraitPath))?.eyes).toHaveLength(2);
});
