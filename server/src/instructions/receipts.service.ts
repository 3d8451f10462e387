import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { DatabaseService } from '../database/database.service.js';
import { ProjectAccessService } from '../members/project-access.service.js';
import { RecordsRepository } from '../records/records.repository.js';
import { assignValues, type Stored } from '../records/stored-record.js';

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly access: ProjectAccessService,
    private readonly database: DatabaseService,
    private readonly records: RecordsRepository,
  ) {}

  /** Keeps the first receipt. A withdrawn instruction accepts one, as the tap may have been offline. */
  recordReceipt(
    userId: string,
    instructionId: string,
    tappedAt?: string,
  ): Promise<Stored<'instruction'>> {
    return this.database.runTransaction(async () => {
      const { scopeId } = await this.records.getRecord('instruction', instructionId);
      await this.access.lockAsMember(userId, scopeId);
      // The instruction may have changed while waiting for the lock.
      const instruction = await this.records.getRecord('instruction', instructionId);
      const { toId, issuedAt, receivedAt } = instruction.values;
      if (toId !== userId) {
        throw new ApiError(
          'forbidden',
          `The user is not the recipient of instruction ${instructionId}`,
        );
      }
      if (receivedAt) return instruction;

      const now = Date.now();
      const tapMillis = tappedAt ? Date.parse(tappedAt) : now;
      const receiptMillis = Math.min(Math.max(tapMillis, Date.parse(issuedAt)), now);
      const received = assignValues(instruction, {
        receivedAt: new Date(receiptMillis).toISOString(),
      });
      await this.records.saveRecords([received]);
      return received;
    });
  }
}
