import { Router, type Request } from 'express';
import { z } from 'zod';

import { parseInput } from '@/domain/errors';
import { OPERATION_TYPES, OPERATIONS, parseOperation } from '@/domain/operations';

import type { ServerContext } from '../context';
import { requireMembership } from '../http/authentication';
import { getBody, parseJsonBody } from '../http/jsonBody';
import { pullChanges } from './changes';
import { executeWrite } from './writes';

export const CHANGES_PATH = '/families/:familyId/changes';

const ROUTER_METHODS = { PUT: 'put', PATCH: 'patch', POST: 'post', DELETE: 'delete' } as const;

const syncOptionsSchema = z.object({
  cursor: z.string('Send one cursor.').optional(),
  idempotencyKey: z
    .string()
    .regex(/^[ -~]{1,128}$/, 'Idempotency-Key must be 1 to 128 printable ASCII characters.')
    .optional(),
});

function parseSyncOptions(request: Request) {
  const options = { cursor: request.query.cursor, idempotencyKey: request.get('Idempotency-Key') };
  return parseInput(syncOptionsSchema, options);
}

export function createSyncRoutes(context: ServerContext): Router {
  const router = Router();

  router.get(CHANGES_PATH, async (request, response) => {
    const membership = requireMembership(request);
    const { cursor = '' } = parseSyncOptions(request);
    const changes = await pullChanges(context.database, membership, cursor);
    if (changes) response.json(changes);
    else response.sendStatus(204);
  });

  for (const type of OPERATION_TYPES) {
    const { method, path } = OPERATIONS[type];
    const route = router.route(`/families/:familyId${path}`);
    route[ROUTER_METHODS[method]](parseJsonBody, async (request: Request, response) => {
      const membership = requireMembership(request);
      const operation = parseOperation({ type, input: { ...getBody(request), ...request.params } });
      const write = { membership, operation, ...parseSyncOptions(request) };
      response.json(await executeWrite(context, write));
    });
  }

  return router;
}
