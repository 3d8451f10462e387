import { Body, Controller, Param, Post } from '@nestjs/common';

import {
  Authenticated,
  CurrentUser,
  type IdParams,
  idParamsSchema,
  Returns,
} from '../common/route.decorators.js';
import { type SyncRecord, syncRecordSchema } from '../sync/sync.schemas.js';
import { serializeRecord } from '../sync/visibility.js';
import type { User } from '../users/users.schemas.js';
import { type ReceiptRequest, receiptRequestSchema } from './instructions.schemas.js';
import { ReceiptsService } from './receipts.service.js';

@Controller('instructions')
@Authenticated()
export class InstructionsController {
  constructor(private readonly receipts: ReceiptsService) {}

  @Post(':id/receive')
  @Returns(syncRecordSchema)
  async receiveInstruction(
    @CurrentUser() user: User,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: receiptRequestSchema }) body: ReceiptRequest,
  ): Promise<SyncRecord> {
    return serializeRecord(await this.receipts.recordReceipt(user.id, id, body.receivedAt));
  }
}
