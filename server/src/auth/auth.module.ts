import { createSecretKey } from 'node:crypto';

import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { ThrottlerModule } from '@nestjs/throttler';

import type { Config } from '../config/config.js';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { RateLimitRepository } from '../rate-limit/rate-limit.repository.js';
import { RATE_LIMIT_WINDOW_MS } from '../rate-limit/rate-limit.service.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { CleanupService } from './cleanup.service.js';
import { CodesRepository } from './codes.repository.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Config, true>) => ({
        secret: createSecretKey(config.get<string>('AUTH_SECRET'), 'utf8'),
        signOptions: { expiresIn: config.get<number>('ACCESS_TOKEN_TTL_SECONDS') },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    ThrottlerModule.forRootAsync({
      imports: [RateLimitModule],
      inject: [ConfigService, RateLimitRepository],
      useFactory: (config: ConfigService<Config, true>, storage: RateLimitRepository) => ({
        storage,
        throttlers: [
          { ttl: RATE_LIMIT_WINDOW_MS, limit: config.get<number>('RATE_LIMIT_SIGN_IN_PER_CLIENT') },
        ],
      }),
    }),
    MailModule,
    RateLimitModule,
    UsersModule,
  ],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    CleanupService,
    CodesRepository,
    SessionsRepository,
    SessionsService,
    SignInService,
  ],
})
export class AuthModule {}
