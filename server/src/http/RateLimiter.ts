import { hoursToSeconds, minutesToSeconds } from 'date-fns';
import { getTableName } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ComputeKeyedHash } from '../auth/deriveAuthKeys';
import type { Database } from '../database/openDatabase';
import { rateLimits } from '../database/schema';
import { ApiError } from './ApiError';

const RATE_LIMITS = {
  codeSendsPerClient: { points: 30, duration: hoursToSeconds(1) },
  codeSendsPerEmail: { points: 5, duration: hoursToSeconds(1) },
  codeAttemptsPerClient: { points: 60, duration: hoursToSeconds(1) },
  codeAttemptsPerEmail: { points: 5, duration: minutesToSeconds(15) },
  dailyCodeAttemptsPerEmail: { points: 20, duration: hoursToSeconds(24) },
  draftsPerEmail: { points: 30, duration: hoursToSeconds(1) },
};

interface RateLimiter {
  /** Counts one request, atomically across instances. Throws a 429 `ApiError` past the limit. */
  consumeQuota(key: string): Promise<void>;
  refundQuota(key: string): Promise<void>;
}

export type RateLimiters = Record<keyof typeof RATE_LIMITS, RateLimiter>;

export function createRateLimiters(
  database: Database,
  computeKeyedHash: ComputeKeyedHash,
): RateLimiters {
  return mapValues(RATE_LIMITS, (limit, limitName): RateLimiter => {
    const limiter = new RateLimiterPostgres({
      ...limit,
      keyPrefix: limitName,
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
    return {
      async consumeQuota(key) {
        try {
          await limiter.consume(computeKeyedHash(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) {
            throw rejection;
          }
          throw new ApiError('rate_limited', `Rate limit exceeded: limit=${limitName}`, {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          });
        }
      },
      async refundQuota(key) {
        await limiter.reward(computeKeyedHash(key));
      },
    };
  });
}
