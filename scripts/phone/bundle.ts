import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { requireNone, runCommand, runReactNative } from './commands';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  'tests',
  'server',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];

function listForbiddenSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const prefixes = FORBIDDEN_DIRECTORIES.map((directory) => path.resolve(directory) + path.sep);
  return sources.filter((source) => prefixes.some((prefix) => source.startsWith(prefix)));
}

/** Builds the release bundle, checks its sources and compiles it to Hermes bytecode. */
export function checkBundle(platform: 'ios' | 'android', outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a native release build, which leaves minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  requireNone(
    listForbiddenSources(`${bundlePath}.map`),
    `The ${platform} bundle contains development code`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  return `${platform}: ${megabytes} MB of Hermes bytecode, without development code`;
}
