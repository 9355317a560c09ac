import DataLoader from 'dataloader';
import type { RequestHandler } from 'express';

import type { Queryable } from '../database/database';
import { hashLookupKey } from '../hashing';
import { getBearerToken } from '../http/authentication';

const BATCH_WINDOW_MS = 2;
const MAX_BATCH_SIZE = 500;

type CursorRow = { tokenHash: string; familyId: string; cursor: string };

const SELECT_CURSORS = {
  name: 'select-cursors',
  text: `SELECT token_hash AS "tokenHash", family_id AS "familyId",
                version || '.' || version_tag AS cursor
         FROM sessions JOIN memberships USING (user_id) JOIN families ON id = family_id
         WHERE token_hash = ANY($1) AND expires_at > now()`,
};

/**
 * Answers 204 to a member whose cursor is current, and passes any other request on. Such polls are
 * nearly all of the traffic, so those that arrive within BATCH_WINDOW_MS share one query.
 */
export function answerIdlePolls(database: Queryable): RequestHandler {
  const cursorLoader = new DataLoader<string, CursorRow | undefined>(
    async (tokenHashes) => {
      const rows = await database.query<CursorRow>(SELECT_CURSORS, [tokenHashes]);
      const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, BATCH_WINDOW_MS),
    },
  );

  return async (request, response, next) => {
    const token = getBearerToken(request);
    const { cursor } = request.query;
    if (!token || !cursor) return next();

    const current = await cursorLoader.load(hashLookupKey(token));
    if (current?.cursor !== cursor || current.familyId !== request.params.familyId) return next();
    response.writeHead(204, { 'Cache-Control': 'no-store' }).end();
  };
}
