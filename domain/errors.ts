import type { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_input: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  /** The family doesn't exist, or the caller is not one of its members. */
  family_not_found: 404,
  conflict: 409,
  limit_reached: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  /** A dependency such as the database is down. Unlike `internal`, no request is at fault. */
  unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

/** Messages by field path, such as `{ "props.0.name": "…" }`. */
export type FieldErrors = Record<string, string>;

/** A rejected request or operation. `message` and `fields` are shown to the user. */
export class Rejection extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldErrors;
  /** Narrows `code`, for a client that knows the value. */
  readonly reason?: string;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.name = 'Rejection';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.fields = fields;
  }
}

export const ACCOUNT_DELETED_REASON = 'account_deleted';

/** Its code is `unauthorized`, so a client that ignores `reason` still ends its session. */
export class AccountDeletedRejection extends Rejection {
  override readonly reason = ACCOUNT_DELETED_REASON;

  constructor() {
    super('unauthorized', 'This account was deleted.');
  }
}

export function createFieldRejection(field: string, message: string): Rejection {
  return new Rejection('invalid_input', message, { [field]: message });
}

/** Returns the parsed `input`, or throws a Rejection with the first message for each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // One small input does not repay the milliseconds that zod takes to compile a parser.
  const result = schema.safeParse(input, { jitless: true });
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  const message = result.error.issues[0]?.message ?? 'Check what you entered.';
  throw new Rejection('invalid_input', message, fields);
}
