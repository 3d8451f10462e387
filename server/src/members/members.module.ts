import { Module } from '@nestjs/common';

import { MailModule } from '../mail/mail.module.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { RecordsModule } from '../records/records.module.js';
import { UsersModule } from '../users/users.module.js';
import { InvitesService } from './invites.service.js';
import { MembersController } from './members.controller.js';
import { MembersService } from './members.service.js';
import { ProjectAccessService } from './project-access.service.js';

@Module({
  imports: [MailModule, RateLimitModule, RecordsModule, UsersModule],
  controllers: [MembersController],
  providers: [InvitesService, MembersService, ProjectAccessService],
  exports: [ProjectAccessService],
})
export class MembersModule {}
