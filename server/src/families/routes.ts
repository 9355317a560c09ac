import { Router } from 'express';
import { z } from 'zod';

import { joinFamilySchema } from '@/domain/account';
import { parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { familyDetailsSchema } from '@/domain/inputs';

import type { ServerContext } from '../context';
import { getSession, requireMembership } from '../http/authentication';
import { getBody, parseJsonBody } from '../http/jsonBody';
import { getNetworkKey } from '../http/networkKey';
import { createFamily, joinFamily } from './joining';
import { deleteFamily, regenerateInviteCode, removeMember, transferOwnership } from './membership';

const memberReferenceSchema = z.object({ memberId: idSchema });

export function createFamilyRoutes(context: ServerContext): Router {
  // Strict, because clients normalize `DELETE /families/:familyId/ideas/..` to the family's path
  // with a trailing slash, which must not delete the family.
  const router = Router({ strict: true });

  router.post('/families', parseJsonBody, async (request, response) => {
    const details = parseInput(familyDetailsSchema, getBody(request));
    response.json({ family: await createFamily(context, getSession(request).userId, details) });
  });

  router.post('/families/join', parseJsonBody, async (request, response) => {
    const { userId } = getSession(request);
    const { code } = parseInput(joinFamilySchema, getBody(request));
    const networkKey = getNetworkKey(request.ip);
    response.json({ family: await joinFamily(context, { userId, networkKey, code }) });
  });

  router.delete('/families/:familyId', async (request, response) => {
    await deleteFamily(context, requireMembership(request));
    response.sendStatus(204);
  });

  router.post('/families/:familyId/invite-code', async (request, response) => {
    response.json({ family: await regenerateInviteCode(context, requireMembership(request)) });
  });

  router.put('/families/:familyId/owner', parseJsonBody, async (request, response) => {
    const membership = requireMembership(request);
    const { memberId } = parseInput(memberReferenceSchema, getBody(request));
    response.json({ family: await transferOwnership(context, membership, memberId) });
  });

  router.delete('/families/:familyId/members/:memberId', async (request, response) => {
    const membership = requireMembership(request);
    const { memberId } = parseInput(memberReferenceSchema, request.params);
    await removeMember(context, membership, memberId);
    response.sendStatus(204);
  });

  return router;
}
