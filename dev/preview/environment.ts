import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './metroConfig';

/** Reads a setting from the environment, then server/.env, then server/.env.example. */
export function getDevSetting(name: string): string {
  ['.env', '.env.example']
    .map((fileName) => path.join(PROJECT_ROOT, 'server', fileName))
    .filter(existsSync)
    .forEach((filePath) => process.loadEnvFile(filePath));
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set in the environment or in server/.env.`);
  return value;
}
