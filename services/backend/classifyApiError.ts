import { z } from 'zod';

import { ACCOUNT_DELETED_REASON } from '@/domain/errors';

import { UNAUTHORIZED_FAILURE, type Failure } from '../result';

export const apiErrorSchema = z.object({
  code: z.string(),
  reason: z.string().optional(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

type ApiError = z.infer<typeof apiErrorSchema> & { status: number };

export function classifyApiError({ status, code, reason, message, fields }: ApiError): Failure {
  if (reason === ACCOUNT_DELETED_REASON) return { kind: 'accountDeleted', message };
  if (code === 'unauthorized') return UNAUTHORIZED_FAILURE;
  if (status === 429) return { kind: 'rateLimited', message };
  if (status === 500) return { kind: 'serverError', message };
  if (status > 500) return { kind: 'unavailable', message };
  return { kind: 'rejected', status, code, message, fields };
}
