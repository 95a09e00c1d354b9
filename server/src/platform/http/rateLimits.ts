import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import type { Db } from '../database/database';
import type { KeyedHash } from '../database/keyedHash';
import { SECOND_MS } from '../time';
import { ApiError } from './apiError';
import { rateLimitCounts } from './tables';

/** Points per duration in seconds. Limits per client are wide, as a carrier puts many behind one address. */
export const RATE_LIMITS = {
  codesPerMailbox: { points: 5, duration: 15 * 60 },
  codesPerClient: { points: 60, duration: 10 * 60 },
  oauthPerClient: { points: 60, duration: 10 * 60 },
  guestsPerClient: { points: 120, duration: 10 * 60 },
  refreshesPerClient: { points: 5000, duration: 10 * 60 },
  readingsAtOnce: { points: 10, duration: 60 * 60 },
  screenshotUploadsPerClient: { points: 30, duration: 10 * 60 },
  exportsPerAccount: { points: 10, duration: 10 * 60 },
  writesPerAccount: { points: 120, duration: 60 },
} as const;
type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimits {
  /** Throws `rateLimited` when the subject has nothing left. */
  spend(limit: LimitName, subject: string): Promise<void>;
  giveBack(limit: LimitName, subject: string): Promise<void>;
  forget(limit: LimitName, subject: string): Promise<void>;
}

export const NO_RATE_LIMITS: RateLimits = {
  spend: () => Promise.resolve(),
  giveBack: () => Promise.resolve(),
  forget: () => Promise.resolve(),
};

export function createRateLimits(db: Db, keyedHash: KeyedHash): RateLimits {
  const limiter = (limit: LimitName): RateLimiterDrizzle =>
    new RateLimiterDrizzle({
      ...RATE_LIMITS[limit],
      keyPrefix: limit,
      storeClient: db,
      schema: rateLimitCounts,
      clearExpiredByTimeout: false,
    });
  return {
    async spend(limit, subject): Promise<void> {
      try {
        await limiter(limit).consume(keyedHash(subject));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new ApiError('rateLimited', {
          retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND_MS),
        });
      }
    },
    async giveBack(limit, subject): Promise<void> {
      await limiter(limit).reward(keyedHash(subject));
    },
    async forget(limit, subject): Promise<void> {
      await limiter(limit).delete(keyedHash(subject));
    },
  };
}
