import { existsSync } from 'node:fs';
import { resolveServerPath } from '../src/serverPaths';

/** Fills unset environment variables from server/.env, then from server/.env.example. */
export function loadDevEnvironment(): void {
  ['.env', '.env.example']
    .map(resolveServerPath)
    .filter(existsSync)
    .forEach((filePath) => process.loadEnvFile(filePath));
}
