import { Router, type RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { parseInput, Rejection } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';
import { getMediaUrls } from '@/domain/media';

import type { ServerContext } from '../context';
import { createFamilyNotFoundRejection, lockFamily } from '../families/familyState';
import { getSession } from '../http/authentication';
import { raiseVersion } from '../sync/versions';
import { downsizeImage, processImage } from './imageProcessing';
import { hasMedia, registerMedia } from './mediaRecords';
import type { MediaKey, MediaVariant } from './mediaStore';
import { receiveFile } from './multipart';

const uploadFieldsSchema = z.object({
  mediaId: idSchema.default(() => randomUUID()),
  /** Keeps a photo that was queued in one family from being uploaded to the user's next one. */
  familyId: idSchema.optional(),
});

const downloadQuerySchema = z.object({
  maxEdge: z.coerce.number().int().min(1).max(MAX_PHOTO_EDGE_PIXELS).optional(),
});

const SEND_FILE_OPTIONS = {
  // The media directory may be below a directory whose name starts with a dot.
  dotfiles: 'allow',
  acceptRanges: false,
  cacheControl: false,
  headers: { 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization' },
} as const;

export function createMediaRoutes({ database, mediaStore }: ServerContext): Router {
  async function findMediaFile(key: MediaKey, variant: MediaVariant) {
    return (await hasMedia(database, key)) ? mediaStore.findFile(key, variant) : undefined;
  }

  function sendMedia(variant: MediaVariant): RequestHandler {
    return async (request, response) => {
      const { familyId } = getSession(request);
      const mediaId = parseInput(idSchema, request.params.mediaId);
      const { maxEdge } = parseInput(downloadQuerySchema, request.query);
      const filePath = familyId && (await findMediaFile({ familyId, mediaId }, variant));
      if (!filePath) throw new Rejection('not_found', 'This picture isn’t available.');
      if (maxEdge === undefined) return response.sendFile(filePath, { ...SEND_FILE_OPTIONS });
      const jpeg = await downsizeImage(filePath, maxEdge);
      response.type('jpeg').send(jpeg);
    };
  }

  const router = Router();

  router.post('/media', async (request, response) => {
    const { userId, familyId } = getSession(request);
    if (!familyId) throw createFamilyNotFoundRejection();

    const mediaUrls = await mediaStore.runUpload(async (upload) => {
      const filePath = await receiveFile(request, response, upload.directory);
      const fields = parseInput(uploadFieldsSchema, request.body);
      if (fields.familyId && fields.familyId !== familyId) throw createFamilyNotFoundRejection();
      await upload.stageFiles(await processImage(filePath));

      const key = { familyId, mediaId: fields.mediaId };
      await database.runTransaction(async (transaction) => {
        const state = await lockFamily(transaction, { familyId, userId });
        await registerMedia(transaction, key, await raiseVersion(transaction, state));
        // Before the commit, so that a media row never exists without its files.
        await upload.publishFiles(key);
      });
      return getMediaUrls(key.mediaId);
    });
    response.json(mediaUrls);
  });

  router.get('/media/:mediaId', sendMedia('image'));
  router.get('/media/:mediaId/thumbnail', sendMedia('thumbnail'));

  return router;
}
