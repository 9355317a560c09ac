import { randomInt, randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_DAYS,
  joinFamilySchema,
} from '@/domain/account';
import { parseInput, Rejection } from '@/domain/errors';
import { familyDetailsSchema } from '@/domain/inputs';
import { MAX_COUNT } from '@/domain/limits';
import type { User } from '@/domain/records';
import { buildFamily } from '@/test/support/records';

import type { MemoryAccounts } from './memoryAccounts';
import { createMemoryFamily, type MemoryFamily } from './memoryFamily';

function createInvite() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return {
    inviteCode: Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join(''),
    inviteExpiresAt: dayjs().add(INVITE_CODE_LIFETIME_DAYS, 'day').toISOString(),
  };
}

function createMember(user: User) {
  if (user.familyId) throw new Rejection('conflict', 'You’re already in a family.');
  return { id: user.id, displayName: user.displayName, joinedAt: new Date().toISOString() };
}

export function createMemoryMemberships(accounts: MemoryAccounts) {
  const families = new Map<string, MemoryFamily>();

  function requireFamily(user: User, familyId: string): MemoryFamily {
    const family = user.familyId === familyId && families.get(familyId);
    if (!family) throw new Rejection('family_not_found', 'Family not found.');
    return family;
  }

  function requireOwnedFamily(user: User, familyId: string): MemoryFamily {
    const family = requireFamily(user, familyId);
    if (family.getData().family.ownerId !== user.id) {
      throw new Rejection('forbidden', 'Only the owner can do that.');
    }
    return family;
  }

  function requireMember(familyId: string, memberId: string): User {
    const member = accounts.findUser(memberId);
    if (member?.familyId !== familyId) throw new Rejection('not_found', 'Member not found.');
    return member;
  }

  /** Deletes the family together with its last member. */
  function detachUser(user: User) {
    if (!user.familyId) return;
    const memoryFamily = requireFamily(user, user.familyId);
    const { family, members } = memoryFamily.getData();
    const remaining = members.filter(({ id }) => id !== user.id);
    user.familyId = null;
    if (remaining[0]) {
      const ownerId = family.ownerId === user.id ? remaining[0].id : family.ownerId;
      memoryFamily.updateFamily({ ownerId }, remaining);
    } else {
      families.delete(family.id);
    }
  }

  return {
    requireFamily,
    detachUser,

    createFamily(user: User, input: unknown) {
      const family = buildFamily({
        ...parseInput(familyDetailsSchema, input),
        ...createInvite(),
        id: randomUUID(),
        ownerId: user.id,
        memberIds: [user.id],
      });
      families.set(family.id, createMemoryFamily(family, createMember(user)));
      user.familyId = family.id;
      return family;
    },

    joinFamily(user: User, input: unknown) {
      const { code } = parseInput(joinFamilySchema, input);
      const target = [...families.values()].find(
        ({ getData }) => getData().family.inviteCode === code,
      );
      if (!target) throw new Rejection('not_found', 'Code not found', { code: 'Code not found' });
      const { members } = target.getData();
      if (members.length >= MAX_COUNT.members) {
        throw new Rejection('limit_reached', 'This family is full.');
      }
      const family = target.updateFamily({}, [...members, createMember(user)]);
      user.familyId = family.id;
      return family;
    },

    renameMember(user: User) {
      if (!user.familyId) return;
      const family = requireFamily(user, user.familyId);
      const members = family
        .getData()
        .members.map((member) =>
          member.id === user.id ? { ...member, displayName: user.displayName } : member,
        );
      family.updateFamily({}, members);
    },

    removeMember(user: User, familyId: string, memberId: string) {
      const isLeaving = memberId === user.id;
      const family = isLeaving ? requireFamily(user, familyId) : requireOwnedFamily(user, familyId);
      const member = requireMember(familyId, memberId);
      if (family.getData().members.length === 1) {
        throw new Rejection('conflict', 'The last member can’t leave.');
      }
      detachUser(member);
      if (!isLeaving) family.updateFamily(createInvite());
    },

    deleteFamily(user: User, familyId: string) {
      const { members } = requireOwnedFamily(user, familyId).getData();
      for (const { id } of members) detachUser(requireMember(familyId, id));
    },

    regenerateInviteCode: (user: User, familyId: string) =>
      requireFamily(user, familyId).updateFamily(createInvite()),

    transferOwnership: (user: User, familyId: string, memberId: string) =>
      requireOwnedFamily(user, familyId).updateFamily({
        ownerId: requireMember(familyId, memberId).id,
      }),
  };
}
