import { Injectable } from '@nestjs/common';

import type { Locale } from '../common/schemas.js';
import { DatabaseService } from '../database/database.service.js';

interface SignInCode {
  codeHash: Buffer;
  locale: Locale;
}

@Injectable()
export class CodesRepository {
  constructor(private readonly database: DatabaseService) {}

  async replaceCode(
    email: string,
    { codeHash, locale }: SignInCode,
    ttlMinutes: number,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (email, code_hash, locale, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4))
       ON CONFLICT (email) DO UPDATE
       SET code_hash = $2, locale = $3, expires_at = excluded.expires_at, attempt_count = 0`,
      [email, codeHash, locale, ttlMinutes],
    );
  }

  /** Counts one attempt and locks the code. Returns undefined when it is expired or exhausted. */
  async consumeAttempt(email: string, maxAttemptCount: number): Promise<SignInCode | undefined> {
    const [code] = await this.database.query<SignInCode>(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email = $1 AND attempt_count < $2 AND expires_at > now()
       RETURNING code_hash AS "codeHash", locale`,
      [email, maxAttemptCount],
    );
    return code;
  }

  async deleteCode(email: string): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  }
}
