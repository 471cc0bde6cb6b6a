import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { bundleStudioScript } from './bundleStudioScript';

// Each entry point is one bundle directly in dist/, so resolveServerPath finds server/ from all.
// A worker thread's entry point is a file named *Worker.ts.
const sourcePaths = await readdir('src', { recursive: true });
const workerPaths = sourcePaths.filter((name) => name.endsWith('Worker.ts'));
const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['main.ts', 'migrate.ts', ...workerPaths].map((name) => `src/${name}`),
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== '@lashline/lash-geometry'),
  logLevel: 'info',
});
await writeFile('dist/studio.js', await bundleStudioScript());
