import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [PHOTO_DIRECTORY] [--file NAME] [--title PATTERN] [--size 360x640|430x932|large-text]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { file: { type: 'string' }, title: { type: 'string' }, size: { type: 'string' } },
});
const [outputDirectory, photoDirectory] = positionals;
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(2);
}

const playwrightArguments = [
  ...['test', '--config', path.join(__dirname, 'playwright.config.ts')],
  ...(values.file ? [values.file] : []),
  ...(values.title ? [`--grep=${values.title}`] : []),
  ...(values.size ? [`--project=${values.size}`] : []),
];
const { status } = spawnSync('playwright', playwrightArguments, {
  stdio: 'inherit',
  env: {
    ...process.env,
    OUTPUT_DIRECTORY: path.resolve(outputDirectory),
    PHOTO_DIRECTORY: photoDirectory && path.resolve(photoDirectory),
  },
});
process.exit(status ?? 1);
