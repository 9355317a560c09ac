import { Router, type Request } from 'express';

import { parseInput, Rejection } from '@/domain/errors';
import type { SavedItemKind } from '@/domain/familyData';
import { idSchema } from '@/domain/fields';

import type { ServerContext } from '../context';
import { requireMembership } from '../http/authentication';
import { selectRecords } from '../sync/recordTables';
import { findArtwork } from './artwork';

export function createSavedItemRoutes({ database }: ServerContext): Router {
  async function readSavedItem(request: Request, kind: SavedItemKind) {
    const { familyId } = requireMembership(request);
    const id = parseInput(idSchema, request.params.id);
    const [record] = await selectRecords(database, familyId, kind, 'id = $2', [id]);
    const artwork = record && (await findArtwork(database, kind, record));
    if (!artwork) throw new Rejection('not_found', 'This saved item was deleted.');
    return { ...record, ...artwork };
  }

  const router = Router();

  router.get('/families/:familyId/crafts/:id', async (request, response) => {
    response.json({ craft: await readSavedItem(request, 'crafts') });
  });

  router.get('/families/:familyId/coloring-pages/:id', async (request, response) => {
    response.json({ coloringPage: await readSavedItem(request, 'coloringPages') });
  });

  return router;
}
