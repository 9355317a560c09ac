import { getItem, type Point } from '@/printables/kit';

/**
 * Unrolls the path through `profile` and returns the distance to each point, starting with 0.
 * A strip that is folded at these offsets fits the profile exactly.
 */
export function listFoldOffsets(profile: readonly Point[]): number[] {
  let offset = 0;
  return profile.map(([x, y], index) => {
    const [previousX, previousY] = getItem(profile, Math.max(0, index - 1));
    offset += Math.hypot(x - previousX, y - previousY);
    return offset;
  });
}
