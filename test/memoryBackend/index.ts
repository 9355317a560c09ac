import { setTimeout as delay } from 'node:timers/promises';

import { updateAccountSchema } from '@/domain/account';
import { parseInput, Rejection } from '@/domain/errors';
import { getMediaUrls } from '@/domain/media';
import type { User } from '@/domain/records';
import type { AuthorizedBackend, Backend } from '@/services/backend/backend';
import { classifyApiError } from '@/services/backend/classifyApiError';
import { toFailure, toSuccess, type Result } from '@/services/result';

import { createMemoryAccounts } from './memoryAccounts';
import { createMemoryMemberships } from './memoryMemberships';

type Switches = {
  delayMs: number;
  isOffline: boolean;
  /** While set, every operation and upload gets this error. Reads still succeed. */
  writeRejection: Rejection | null;
};

function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** An in-memory fake of the API. The contract tests run against both it and the real server. */
export function createMemoryBackend() {
  const switches: Switches = { delayMs: 0, isOffline: false, writeRejection: null };
  const accounts = createMemoryAccounts();
  const memberships = createMemoryMemberships(accounts);

  async function handleRequest<Value>(handle: () => Value): Promise<Result<Value>> {
    if (switches.delayMs > 0) await delay(switches.delayMs);
    if (switches.isOffline) return toFailure({ kind: 'offline', message: 'No connection.' });
    try {
      return toSuccess(copyAsJson(handle()));
    } catch (error) {
      if (error instanceof Rejection) return toFailure(classifyApiError(error));
      throw error;
    }
  }

  function authorize(token: string): AuthorizedBackend {
    const respondToUser = <Value>(handle: (user: User) => Value) =>
      handleRequest(() => handle(accounts.authenticate(token)));

    function requireWritableFamily(user: User, familyId: string) {
      const family = memberships.requireFamily(user, familyId);
      if (switches.writeRejection) throw switches.writeRejection;
      return family;
    }

    return {
      logOut: () => respondToUser(() => accounts.revokeToken(token)),
      getAccount: () => respondToUser((user) => user),
      updateAccount: (input) =>
        respondToUser((user) => {
          Object.assign(user, parseInput(updateAccountSchema, input));
          memberships.renameMember(user);
          return user;
        }),
      deleteAccount: () =>
        respondToUser((user) => {
          memberships.detachUser(user);
          accounts.deleteAccount(user);
        }),

      createFamily: (input) => respondToUser((user) => memberships.createFamily(user, input)),
      joinFamily: (input) => respondToUser((user) => memberships.joinFamily(user, input)),
      deleteFamily: (familyId) => respondToUser((user) => memberships.deleteFamily(user, familyId)),
      regenerateInviteCode: (familyId) =>
        respondToUser((user) => memberships.regenerateInviteCode(user, familyId)),
      transferOwnership: (familyId, memberId) =>
        respondToUser((user) => memberships.transferOwnership(user, familyId, memberId)),
      removeMember: (familyId, memberId) =>
        respondToUser((user) => memberships.removeMember(user, familyId, memberId)),

      getChanges: (familyId, cursor) =>
        respondToUser((user) => {
          const changes = memberships.requireFamily(user, familyId).getChanges(cursor);
          return changes.cursor === cursor ? null : changes;
        }),
      sendOperation: (request) =>
        respondToUser((user) =>
          requireWritableFamily(user, request.familyId).applyRequest(copyAsJson(request), user.id),
        ),
      getArtwork: (familyId, _kind, id) =>
        respondToUser((user) => {
          const artwork = memberships.requireFamily(user, familyId).getArtwork(id);
          if (!artwork) throw new Rejection('not_found', 'This item was deleted.');
          return artwork;
        }),

      uploadMedia: ({ familyId, mediaId }) =>
        respondToUser((user) => {
          requireWritableFamily(user, familyId).addMedia(mediaId, user.id);
          return getMediaUrls(mediaId);
        }),
      getMediaSource: (relativeUrl) => ({ uri: `memory:${relativeUrl}`, headers: {} }),
    };
  }

  const backend: Backend = {
    signUp: (input) => handleRequest(() => accounts.signUp(input)),
    logIn: (input) => handleRequest(() => accounts.logIn(input)),
    requestPasswordReset: (input) => handleRequest(() => accounts.requestPasswordReset(input)),
    resetPassword: (input) => handleRequest(() => accounts.resetPassword(input)),
    authorize,
  };
  return { ...backend, switches, getResetCode: accounts.getResetCode };
}
