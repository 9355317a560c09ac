import { createRandom } from '@/domain/random';
import type { PartContext } from '@/printables/parts/context';

/** A fixed context, so that a shared part looks the same in every picture. */
export function createPartContext(): PartContext {
  return { random: createRandom(1), detailLevel: 1 };
}
