import { argon2id, hash, verify } from 'argon2';

/** OWASP's recommended argon2id parameters: 19 MiB, 2 iterations, 1 lane. */
const HASH_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** Passwords are normalised because keyboards encode accented letters differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), HASH_OPTIONS);
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
