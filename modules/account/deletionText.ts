import { findById, type FamilyData } from '@/domain/familyData';
import { findSuccessorId } from '@/domain/members';
import { formatCount, normalizeForSearch } from '@/domain/text';

/** Ignores letter case, accents and all whitespace. */
export function isSameName(first: string, second: string): boolean {
  const toKey = (name: string) => normalizeForSearch(name).replaceAll(' ', '');
  return toKey(first) === toKey(second);
}

export function describeFamilyDeletion({
  family,
  photos,
}: Pick<FamilyData, 'family' | 'photos'>): string {
  const photoCount = formatCount(photos.length, 'photo');
  return `“${family.name}” will be deleted for good, with its plans, its crafts and its Album (${photoCount}).`;
}

/** Says what remains when `userId` leaves a family that has other members. */
export function describeDeparture(
  { family, members }: Pick<FamilyData, 'family' | 'members'>,
  userId: string,
): string {
  const remainder = `The plans and photos stay with “${family.name}”.`;
  const successor = findById(members, findSuccessorId(family, userId));
  if (family.ownerId !== userId || !successor) return remainder;
  return `${remainder} ${successor.displayName} becomes the owner.`;
}
