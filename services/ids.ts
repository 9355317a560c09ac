import { randomUUID } from 'expo-crypto';

import { MAX_SEED } from '@/domain/random';

export function createId(): string {
  return randomUUID();
}

export function createSeed(): number {
  return Math.floor(Math.random() * MAX_SEED);
}
