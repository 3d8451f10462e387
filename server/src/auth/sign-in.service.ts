import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';

import { ApiError } from '../common/api-error.js';
import type { Config } from '../config/config.js';
import { DatabaseService } from '../database/database.service.js';
import { MailService } from '../mail/mail.service.js';
import { MAIL_TEMPLATES } from '../mail/mail.templates.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { CODE_LENGTH, type CodeRequest, type Session, type VerifyRequest } from './auth.schemas.js';
import { CodesRepository } from './codes.repository.js';
import { SessionsService } from './sessions.service.js';

const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

@Injectable()
export class SignInService {
  constructor(
    private readonly codes: CodesRepository,
    private readonly config: ConfigService<Config, true>,
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly rateLimit: RateLimitService,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  async sendCode({ email, locale: requestedLocale }: CodeRequest): Promise<void> {
    await this.rateLimit.consumeQuota('RATE_LIMIT_CODES_PER_ADDRESS', email);
    const locale = requestedLocale ?? (await this.users.findUserByEmail(email))?.locale ?? 'en';
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await this.codes.replaceCode(
      email,
      { codeHash: this.hashCode(email, code), locale },
      CODE_TTL_MINUTES,
    );

    const content = MAIL_TEMPLATES[locale].signInCode({ code, minutes: CODE_TTL_MINUTES });
    if (!(await this.mail.sendMail(email, content))) {
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
    }
  }

  async verifyCode({ email, code }: VerifyRequest): Promise<Session> {
    const session = await this.database.runTransaction(async () => {
      const storedCode = await this.codes.consumeAttempt(email, MAX_ATTEMPT_COUNT);
      if (!storedCode) {
        throw new ApiError('code_expired', 'code is expired, used or out of attempts');
      }
      // Throwing here would roll back the counted attempt.
      if (!timingSafeEqual(storedCode.codeHash, this.hashCode(email, code))) return undefined;

      await this.codes.deleteCode(email);
      return this.sessions.startSession(
        await this.usersService.findOrCreateUser(email, storedCode.locale),
      );
    });
    if (!session) throw new ApiError('code_incorrect', 'code does not match');
    return session;
  }

  /** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
  private hashCode(email: string, code: string): Buffer {
    return createHmac('sha256', this.config.get<string>('AUTH_SECRET'))
      .update(`${email}:${code}`)
      .digest();
  }
}
