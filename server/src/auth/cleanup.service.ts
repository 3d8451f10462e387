import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';

import { describeError } from '../common/logging.js';
import { RateLimitRepository } from '../rate-limit/rate-limit.repository.js';
import { CodesRepository } from './codes.repository.js';
import { SessionsRepository } from './sessions.repository.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

@Injectable()
export class CleanupService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(CleanupService.name);
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly codes: CodesRepository,
    private readonly counters: RateLimitRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  onModuleInit(): void {
    this.timer = setInterval(() => void this.deleteExpiredRows(), CLEANUP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async deleteExpiredRows(): Promise<void> {
    try {
      await this.codes.deleteExpiredCodes();
      await this.counters.deleteExpiredCounters();
      await this.sessions.deleteExpiredSessions();
    } catch (error) {
      this.logger.error(describeError('cleanup_failed', error));
    }
  }
}
