import { randomUUID } from 'node:crypto';

import type { Operation } from '@/domain/operations';
import type { Backend } from '@/services/backend/backend';
import { startHttpBackend } from '@/test/jest/httpBackend';
import { createMemoryBackend } from '@/test/memoryBackend';
import { buildSignUp, FAMILY_DETAILS } from '@/test/support/inputs';
import { unwrapValue } from '@/test/support/results';

const BACKEND_STARTERS = {
  'the in-memory backend': async () => ({
    backend: createMemoryBackend(),
    stop: () => Promise.resolve(),
  }),
  'the real server': startHttpBackend,
};

export function describeEachBackend(defineTests: (getBackend: () => Backend) => void) {
  describe.each(Object.entries(BACKEND_STARTERS))('%s', (_name, startBackend) => {
    let started: Awaited<ReturnType<typeof startBackend>>;
    beforeAll(async () => {
      started = await startBackend();
    });
    afterAll(() => started.stop());
    defineTests(() => started.backend);
  });
}

export async function createUser(backend: Backend) {
  const input = buildSignUp();
  const { token, user } = await unwrapValue(backend.signUp(input));
  return { ...input, id: user.id, api: backend.authorize(token) };
}

export async function createOwner(backend: Backend) {
  const user = await createUser(backend);
  const family = await unwrapValue(user.api.createFamily(FAMILY_DETAILS));
  const pullAll = async () => (await unwrapValue(user.api.getChanges(family.id, null)))!;
  const { cursor } = await pullAll();
  return {
    ...user,
    family,
    initialCursor: cursor,
    pullAll,
    sendOperation: (operation: Operation, operationId = randomUUID()) =>
      user.api.sendOperation({ familyId: family.id, operationId, operation, cursor }),
    async addMember() {
      const member = await createUser(backend);
      await unwrapValue(member.api.joinFamily({ code: family.inviteCode }));
      return member;
    },
  };
}
