import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import type { Response } from 'express';

import { Authenticated, CurrentUser, Returns } from '../common/route.decorators.js';
import type { User } from '../users/users.schemas.js';
import { PullService } from './pull.service.js';
import { PushService } from './push/push.service.js';
import { ScopeListenerService } from './scope-listener.service.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.schemas.js';

@Controller('sync')
@Authenticated()
export class SyncController {
  constructor(
    private readonly listener: ScopeListenerService,
    private readonly pull: PullService,
    private readonly push: PushService,
  ) {}

  @Post('push')
  @Returns(pushResponseSchema)
  pushRecords(
    @CurrentUser() user: User,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ): Promise<PushResponse> {
    return this.push.pushRecords(user, body);
  }

  /** A push makes its sender the owner of each new project, so adoption needs no further right. */
  @Post('adopt')
  @Returns(pushResponseSchema)
  adoptRecords(
    @CurrentUser() user: User,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ): Promise<PushResponse> {
    return this.push.pushRecords(user, body);
  }

  @Get('pull')
  @Returns(pullResponseSchema)
  async pullChanges(
    @CurrentUser() user: User,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<PullResponse> {
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    const page = await this.pull.pullChanges(user.id, query, abortController.signal);
    // A keep-alive connection would delay the shutdown that ended this long poll.
    if (this.listener.isShuttingDown) response.setHeader('Connection', 'close');
    return page;
  }
}
