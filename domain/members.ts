import { Rejection } from './errors';
import type { Family } from './records';

export function assertMember(family: Family, memberId: string): void {
  if (!family.memberIds.includes(memberId)) {
    throw new Rejection('not_found', 'That person is no longer in your family.');
  }
}

/** The longest-standing member other than `leavingId`, who takes over if the owner leaves. */
export function findSuccessorId(family: Family, leavingId: string): string | undefined {
  return family.memberIds.find((id) => id !== leavingId);
}
