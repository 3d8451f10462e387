import { Body, Controller, Delete, Param, Patch, Post } from '@nestjs/common';

import {
  Authenticated,
  CurrentUser,
  type IdParams,
  idParamsSchema,
  Returns,
} from '../common/route.decorators.js';
import type { User } from '../users/users.schemas.js';
import { InvitesService } from './invites.service.js';
import {
  type InviteRequest,
  inviteRequestSchema,
  type InviteResponse,
  inviteResponseSchema,
  type MemberUpdate,
  memberUpdateSchema,
  type TransferRequest,
  transferRequestSchema,
} from './members.schemas.js';
import { MembersService } from './members.service.js';

@Controller()
@Authenticated()
export class MembersController {
  constructor(
    private readonly invites: InvitesService,
    private readonly members: MembersService,
  ) {}

  @Post('projects/:id/invites')
  @Returns(inviteResponseSchema)
  createInvite(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: inviteRequestSchema }) body: InviteRequest,
  ): Promise<InviteResponse> {
    return this.invites.createInvite(user, id, body);
  }

  @Post('projects/:id/transfer')
  @Returns()
  transferOwnership(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: transferRequestSchema }) body: TransferRequest,
  ): Promise<void> {
    return this.members.transferOwnership(user, id, body.memberId);
  }

  @Post('projects/:id/leave')
  @Returns()
  leaveProject(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.members.leaveProject(user.id, id);
  }

  @Patch('members/:id')
  @Returns()
  changeRole(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: memberUpdateSchema }) body: MemberUpdate,
  ): Promise<void> {
    return this.members.changeRole(user.id, id, body);
  }

  @Delete('members/:id')
  @Returns()
  removeMember(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.members.removeMember(user.id, id);
  }

  @Post('members/:id/resend')
  @Returns(inviteResponseSchema)
  resendInvite(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<InviteResponse> {
    return this.invites.resendInvite(user, id);
  }
}
