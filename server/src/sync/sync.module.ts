import { Module } from '@nestjs/common';

import { InstructionsModule } from '../instructions/instructions.module.js';
import { RecordsModule } from '../records/records.module.js';
import { UsersModule } from '../users/users.module.js';
import { PullService } from './pull.service.js';
import { PushService } from './push/push.service.js';
import { ScopeListenerService } from './scope-listener.service.js';
import { SyncController } from './sync.controller.js';

@Module({
  imports: [InstructionsModule, RecordsModule, UsersModule],
  controllers: [SyncController],
  providers: [PullService, PushService, ScopeListenerService],
})
export class SyncModule {}
