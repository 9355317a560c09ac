import { json, type Request } from 'express';

import { Rejection } from '@/domain/errors';
import { MAX_JSON_BYTES } from '@/domain/limits';

/** Ignores Content-Type, since a skipped body would make a PATCH succeed without any effect. */
export const parseJsonBody = json({ limit: MAX_JSON_BYTES, type: () => true });

export function createMalformedRequestRejection(): Rejection {
  return new Rejection('invalid_input', 'That request couldn’t be read.');
}

/** Returns the parsed JSON object, or an empty one if the request has no body. */
export function getBody(request: Request): Record<string, unknown> {
  if (Array.isArray(request.body)) throw createMalformedRequestRejection();
  return request.body ?? {};
}
