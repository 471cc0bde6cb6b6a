// Checks what can be checked of the phone apps without Xcode or the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle } from './phone/bundle';
import { checkAutolinking, checkCodegen, checkFonts } from './phone/nativeProjects';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lashline-phone-'));
try {
  console.log(checkAutolinking());
  console.log(checkFonts());
  console.log(checkCodegen(outputDirectory));
  console.log(checkBundle('ios', outputDirectory));
  console.log(checkBundle('android', outputDirectory));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
} finally {
  await rm(outputDirectory, { recursive: true });
}
