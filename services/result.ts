import type { FieldErrors } from '@/domain/errors';

/** Why an action failed. `message` and `fields` are fit to show to the user. */
export type Failure = { message: string; fields?: FieldErrors } & (
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** A 5xx other than `serverError`, or a response that is not the API's (a captive portal). */
  | { kind: 'unavailable' }
  /** The API's own 500, which may be specific to this request. */
  | { kind: 'serverError' }
  | { kind: 'rateLimited' }
  /** The session token is expired or revoked. */
  | { kind: 'unauthorized' }
  /** The token's account no longer exists. */
  | { kind: 'accountDeleted' }
  /** Final: the same request would be rejected again. */
  | { kind: 'rejected'; status: number; code: string }
  /** Device storage could not be written. */
  | { kind: 'storage' }
);

export type Result<Value = void> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function toSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function toFailure(failure: Failure): Result<never> {
  return { ok: false, failure };
}

export const STORAGE_FAILURE: Failure = {
  kind: 'storage',
  message: 'This couldn’t be saved on your phone. Free up some space and try again.',
};

export const UNAUTHORIZED_FAILURE: Failure = {
  kind: 'unauthorized',
  message: 'Please sign in again.',
};
