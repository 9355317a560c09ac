import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { Rejection } from '@/domain/errors';

import { createAccountRoutes, createSignInRoutes } from './accounts/routes';
import type { ServerContext } from './context';
import { createFamilyRoutes } from './families/routes';
import { getSession, requireSession } from './http/authentication';
import { createErrorHandler } from './http/errorHandler';
import { logRequests } from './http/requestLog';
import { createMediaRoutes } from './media/routes';
import { createSavedItemRoutes } from './savedItems/routes';
import { answerIdlePolls } from './sync/idlePoll';
import { CHANGES_PATH, createSyncRoutes } from './sync/routes';

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute: RequestHandler = () => {
  throw new Rejection('not_found', 'The server doesn’t support this request.');
};

// Per user, since a whole family shares one network address.
function limitWrites({ rateLimits }: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    if (request.method !== 'GET') {
      await rateLimits.writesPerUser.countRequest(getSession(request).userId);
    }
    next();
  };
}

export function createApi(context: ServerContext): Express {
  const { database, mediaStore, logger } = context;
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');

  // First, so that an idle poll passes through no other middleware.
  app.get(CHANGES_PATH, answerIdlePolls(database));

  app.use(logRequests(logger), helmet(), disableCaching);
  app.get('/health', async (_request, response) => {
    await Promise.all([database.query('SELECT 1'), mediaStore.assertAvailable()]);
    response.json({ status: 'ok' });
  });
  app.use(createSignInRoutes(context));

  app.use(requireSession(database), limitWrites(context));
  app.use(createAccountRoutes(context));
  app.use(createFamilyRoutes(context));
  app.use(createSyncRoutes(context));
  app.use(createSavedItemRoutes(context));
  app.use(createMediaRoutes(context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
