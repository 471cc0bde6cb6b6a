import { fileURLToPath } from 'node:url';

/** Resolves a path against server/. This module runs from src/ or from a bundle in dist/. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
