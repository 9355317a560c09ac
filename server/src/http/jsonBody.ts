import { json, type Request } from 'express';

import { Rejection } from '@/domain/errors';
import { MAX_JSON_BYTES } from '@/domain/limits';

// The input schemas normalize text, which takes quadratic time in a run of combining marks: one
// request could block the process for seconds. No field that a user types admits a run this long.
const EXCESSIVE_MARK_RUN = /(?<!\p{M})\p{M}{501}/u;

function rejectExcessiveMarks(_key: string, value: unknown): unknown {
  if (typeof value === 'string' && EXCESSIVE_MARK_RUN.test(value)) {
    throw new SyntaxError('A string has more than 500 consecutive combining marks');
  }
  return value;
}

/** Ignores Content-Type, since a skipped body would make a PATCH succeed without any effect. */
export const parseJsonBody = json({
  limit: MAX_JSON_BYTES,
  type: () => true,
  reviver: rejectExcessiveMarks,
});

export function createMalformedRequestRejection(): Rejection {
  return new Rejection('invalid_input', 'That request couldn’t be read.');
}

/** Returns the parsed JSON object, or an empty one if the request has no body. */
export function getBody(request: Request): Record<string, unknown> {
  if (Array.isArray(request.body)) throw createMalformedRequestRejection();
  return request.body ?? {};
}
