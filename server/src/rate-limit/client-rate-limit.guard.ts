import { type ExecutionContext, Injectable } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';

import { createRateLimitError } from './rate-limit.service.js';

/** Limits a route per client IP address. */
@Injectable()
export class ClientRateLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(
    _context: ExecutionContext,
    { timeToExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    throw createRateLimitError(timeToExpire);
  }
}
