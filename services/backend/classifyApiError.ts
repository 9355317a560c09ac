import type { FieldErrors } from '@/domain/errors';

import { UNAUTHORIZED_FAILURE, type Failure } from '../result';

type ApiError = { status: number; code: string; message: string; fields?: FieldErrors };

export function classifyApiError({ status, code, message, fields }: ApiError): Failure {
  if (code === 'unauthorized') return UNAUTHORIZED_FAILURE;
  if (status === 429) return { kind: 'rateLimited', message };
  if (status === 500) return { kind: 'serverError', message };
  if (status > 500) return { kind: 'unavailable', message };
  return { kind: 'rejected', status, code, message, fields };
}
