import { Injectable } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';

import { DatabaseService } from '../database/database.service.js';

/** Fixed-window counters in PostgreSQL, which all server instances share. */
@Injectable()
export class RateLimitRepository implements ThrottlerStorage {
  constructor(private readonly database: DatabaseService) {}

  async increment(
    key: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const [{ hitCount, remainingSeconds }] = await this.database.query<{
      hitCount: number;
      remainingSeconds: number;
    }>(
      `INSERT INTO rate_limits AS stored (key_hash, hit_count, expires_at)
       VALUES (sha256($1), 1, now() + $2 * interval '1 millisecond')
       ON CONFLICT (key_hash) DO UPDATE SET
         hit_count = CASE WHEN stored.expires_at > now() THEN stored.hit_count + 1 ELSE 1 END,
         expires_at =
           CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
       RETURNING hit_count AS "hitCount",
         ceil(extract(epoch FROM expires_at - now()))::integer AS "remainingSeconds"`,
      [Buffer.from(key), windowMs],
    );
    return {
      totalHits: hitCount,
      isBlocked: hitCount > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.query('DELETE FROM rate_limits WHERE expires_at < now()');
  }
}
