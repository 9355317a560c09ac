import { Rejection } from '@/domain/errors';
import { applyDelta, type FamilyData } from '@/domain/familyData';
import { createLocalContext, parseOperation, type Operation } from '@/domain/operations';

import { classifyApiError } from '../backend/classifyApiError';
import { toFailure, toSuccess, type Result } from '../result';
import type { PendingEntry } from './outbox';

export function applyLocally(
  data: FamilyData,
  operation: Operation,
  userId: string,
  now: string,
): Result<FamilyData> {
  try {
    const effect = parseOperation(operation).apply(createLocalContext(data, userId, now));
    return toSuccess(applyDelta(data, effect));
  } catch (error) {
    if (!(error instanceof Rejection)) throw error;
    return toFailure(classifyApiError(error));
  }
}

/** Skips an operation that no longer applies. It stays queued, because only the server rejects. */
export function replayOutbox(
  confirmed: FamilyData,
  entries: PendingEntry[],
  userId: string,
): FamilyData {
  return entries.reduce((data, { operation, createdAt }) => {
    const result = applyLocally(data, operation, userId, createdAt);
    return result.ok ? result.value : data;
  }, confirmed);
}
