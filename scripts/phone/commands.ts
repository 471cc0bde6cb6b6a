import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. Throws, with the standard error, unless the exit code is 0. */
export function runCommand(file: string, args: string[]): string {
  return execFileSync(file, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: MAX_OUTPUT_BYTES });
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

/** Throws an error that lists the items, unless there are none. */
export function requireNone(items: string[], description: string): void {
  if (items.length > 0) throw new Error(`${description}:\n  ${items.join('\n  ')}`);
}
