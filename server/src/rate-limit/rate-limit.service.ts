import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { hours } from '@nestjs/throttler';

import { ApiError } from '../common/api-error.js';
import type { Config } from '../config/config.js';
import { RateLimitRepository } from './rate-limit.repository.js';

export const RATE_LIMIT_WINDOW_MS = hours(1);

type LimitName = Extract<keyof Config, `RATE_LIMIT_${string}`>;

export function createRateLimitError(retryAfterSeconds: number): ApiError {
  return new ApiError('rate_limited', `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

@Injectable()
export class RateLimitService {
  constructor(
    private readonly config: ConfigService<Config, true>,
    private readonly counters: RateLimitRepository,
  ) {}

  /** Counts one request for `key`, and throws `rate_limited` past the configured limit. */
  async consumeQuota(limitName: LimitName, key: string): Promise<void> {
    const { isBlocked, timeToExpire } = await this.counters.increment(
      `${limitName}:${key}`,
      RATE_LIMIT_WINDOW_MS,
      this.config.get(limitName),
    );
    if (isBlocked) throw createRateLimitError(timeToExpire);
  }
}
