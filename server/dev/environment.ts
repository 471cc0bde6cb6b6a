import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { resolveServerPath } from '../src/serverPaths';

/** Fills unset environment variables from server/.env, then from server/.env.example. */
export function loadDevEnvironment(): void {
  ['.env', '.env.example']
    .map(resolveServerPath)
    .filter(existsSync)
    .forEach((filePath) => process.loadEnvFile(filePath));
  // Outside the project, because Metro serves the files inside it.
  process.env.MEDIA_DIRECTORY ??= path.join(homedir(), '.lashline', 'media');
}
