import { build } from 'esbuild';
import { resolveServerPath } from '../src/serverPaths';

/** Bundles the studio page's script for browsers and returns its text. */
export async function bundleStudioScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [resolveServerPath('src/studio/browser/main.ts')],
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2020',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
