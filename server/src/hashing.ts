import { hash } from 'node:crypto';

import * as argon2 from '@node-rs/argon2';

// OWASP's minimum for argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A fast, deterministic hash, for values that are looked up by their hash. */
export function hashLookupKey(value: string): string {
  return hash('sha256', value, 'base64url');
}

/** A slow, salted hash, for secrets that are short enough to guess: passwords and reset codes. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret, ARGON2_OPTIONS);
}

/** Takes as long without a `secretHash`, so that timing does not reveal which accounts exist. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash !== undefined) return argon2.verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}
