import { Body, Controller, Post, UseGuards } from '@nestjs/common';

import { Authenticated, CurrentSessionId, Public, Returns } from '../common/route.decorators.js';
import { ClientRateLimitGuard } from '../rate-limit/client-rate-limit.guard.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly signIn: SignInService,
  ) {}

  @Post('request-code')
  @Public()
  @UseGuards(ClientRateLimitGuard)
  @Returns()
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<void> {
    return this.signIn.sendCode(body);
  }

  @Post('verify')
  @Public()
  @UseGuards(ClientRateLimitGuard)
  @Returns(sessionSchema)
  verifyCode(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<Session> {
    return this.signIn.verifyCode(body);
  }

  @Post('refresh')
  @Public()
  @Returns(sessionSchema)
  refreshSession(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<Session> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('sign-out')
  @Authenticated()
  @Returns()
  signOut(@CurrentSessionId() sessionId: string): Promise<void> {
    return this.sessions.endSession(sessionId);
  }
}
