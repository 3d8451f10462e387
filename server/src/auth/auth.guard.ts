import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';

import { IS_PUBLIC_KEY } from '../common/route.decorators.js';
import { SessionsService } from './sessions.service.js';

/** Requires a bearer token on every route that is not `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean>(IS_PUBLIC_KEY, targets)) return true;

    const http = context.switchToHttp();
    const accessToken =
      http.getRequest<Request>().headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    Object.assign(
      http.getResponse<Response>().locals,
      await this.sessions.verifyAccessToken(accessToken),
    );
    return true;
  }
}
