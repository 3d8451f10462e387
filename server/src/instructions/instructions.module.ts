import { Module } from '@nestjs/common';

import { MailModule } from '../mail/mail.module.js';
import { MembersModule } from '../members/members.module.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { RecordsModule } from '../records/records.module.js';
import { UsersModule } from '../users/users.module.js';
import { InstructionMailService } from './instruction-mail.service.js';
import { InstructionsController } from './instructions.controller.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [MailModule, MembersModule, RateLimitModule, RecordsModule, UsersModule],
  controllers: [InstructionsController],
  providers: [InstructionMailService, ReceiptsService],
  exports: [InstructionMailService],
})
export class InstructionsModule {}
