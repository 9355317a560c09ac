import type { Request, RequestHandler } from 'express';

import { createUnauthorizedRejection, readSession, type Session } from '../accounts/sessions';
import type { Queryable } from '../database/database';
import { createFamilyNotFoundRejection, type Membership } from '../families/familyState';

const sessionsByRequest = new WeakMap<Request, Session>();

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function requireSession(database: Queryable): RequestHandler {
  return async (request, _response, next) => {
    const token = getBearerToken(request);
    if (!token) throw createUnauthorizedRejection();
    sessionsByRequest.set(request, await readSession(database, token));
    next();
  };
}

export function getSession(request: Request): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error('getSession: the route is not mounted after requireSession');
  return session;
}

/** Rejects unless the caller belongs to the family that the `:familyId` path parameter names. */
export function requireMembership(request: Request): Membership {
  const { userId, familyId } = getSession(request);
  if (familyId !== String(request.params.familyId).toLowerCase()) {
    throw createFamilyNotFoundRejection();
  }
  return { userId, familyId };
}
