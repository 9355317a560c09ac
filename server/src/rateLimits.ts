import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Rejection } from '@/domain/errors';
import { formatCount } from '@/domain/text';

import { rethrowDatabaseError } from './database/database';
import { hashLookupKey } from './hashing';

export class RateLimitRejection extends Rejection {
  readonly retryAfterSeconds: number;

  constructor(reason: string, retryAfterSeconds: number) {
    const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
    super('rate_limited', `${reason} Try again in ${delay}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

type Policy = { name: string; maxCount: number; windowMinutes: number; reason: string };

function createRateLimit(pool: Pool, { name, maxCount, windowMinutes, reason }: Policy) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMinutes * 60,
  });

  /** Throws a RateLimitRejection if `key` is over the limit. */
  async function countRequest(key: string): Promise<void> {
    try {
      await limiter.consume(hashLookupKey(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) rethrowDatabaseError(error);
      throw new RateLimitRejection(reason, Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
    }
  }

  /**
   * Counts a guess only if `checkGuess` resolves to undefined. It is counted first and refunded
   * afterwards, so that concurrent guesses cannot exceed the limit.
   */
  async function countWrongGuess<Match>(key: string, checkGuess: () => Promise<Match | undefined>) {
    await countRequest(key);
    let isWrong = false;
    try {
      const match = await checkGuess();
      isWrong = match === undefined;
      return match;
    } finally {
      if (!isWrong) await limiter.reward(hashLookupKey(key)).catch(rethrowDatabaseError);
    }
  }

  async function resetCount(key: string): Promise<void> {
    await limiter.delete(hashLookupKey(key)).catch(rethrowDatabaseError);
  }

  return { countRequest, countWrongGuess, resetCount };
}

/**
 * The counters are in PostgreSQL, so the limits hold across processes. Each call takes a connection
 * from `pool`: calling one inside a transaction could exhaust it.
 */
export function createRateLimits(pool: Pool) {
  return {
    passwordsPerEmail: createRateLimit(pool, {
      name: 'password',
      maxCount: 10,
      windowMinutes: 15,
      reason: 'Too many wrong passwords.',
    }),
    resetMailsPerEmail: createRateLimit(pool, {
      name: 'reset-mail',
      maxCount: 5,
      windowMinutes: 60,
      reason: 'Too many codes were requested for this address.',
    }),
    signUpsPerNetwork: createRateLimit(pool, {
      name: 'sign-up',
      maxCount: 100,
      windowMinutes: 60,
      reason: 'Too many accounts were created from this network.',
    }),
    inviteCodesPerUser: createRateLimit(pool, {
      name: 'invite-user',
      maxCount: 10,
      windowMinutes: 15,
      reason: 'Too many wrong codes.',
    }),
    inviteCodesPerNetwork: createRateLimit(pool, {
      name: 'invite-network',
      maxCount: 20,
      windowMinutes: 60,
      reason: 'Too many wrong codes from this network.',
    }),
    writesPerUser: createRateLimit(pool, {
      name: 'write',
      maxCount: 10_000,
      windowMinutes: 15,
      reason: 'Too many changes at once.',
    }),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
