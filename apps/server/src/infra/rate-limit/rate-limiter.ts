import { createHmac } from 'node:crypto';

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../api-error';
import type { RateLimitName, RateLimitRules } from './rules';
import type { Queryable } from '../database/database';

export interface RateLimiter {
  /** Counts one action of subject, and throws `rate_limited` past the rule's maxCount. */
  consume(name: RateLimitName, subject: string): Promise<void>;
}

export function createRateLimiter(
  pool: Queryable,
  rules: Partial<RateLimitRules>,
  signingSecret: string,
): RateLimiter {
  const limiterByName = new Map(
    Object.entries(rules).map(([name, rule], index) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        // The limiters share one table, so one of them deletes the expired rows of all.
        clearExpiredByTimeout: index === 0,
        keyPrefix: name,
        points: rule.maxCount,
        duration: rule.windowSeconds,
      }),
    ]),
  );

  return {
    async consume(name, subject) {
      // Keyed, because a plain hash of an e-mail or client address is reversed by enumeration.
      const key = createHmac('sha256', signingSecret)
        .update(`rate-limit:${subject}`)
        .digest('base64url');
      try {
        await limiterByName.get(name)?.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        const message = `Too many requests. Try again in ${retryAfterSeconds} seconds.`;
        throw new ApiError('rate_limited', message, { retryAfterSeconds });
      }
    },
  };
}
