import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';

import { describeError } from '../common/logging.js';
import { MailService } from '../mail/mail.service.js';
import { MAIL_TEMPLATES } from '../mail/mail.templates.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { RecordMap } from '../records/record.schemas.js';
import { RecordsRepository } from '../records/records.repository.js';
import { UsersRepository } from '../users/users.repository.js';

/** Mails the addressed members in the background, so that SMTP never delays or fails a push. */
@Injectable()
export class InstructionMailService implements OnApplicationShutdown {
  private readonly logger = new Logger(InstructionMailService.name);
  private readonly pendingJobs = new Set<Promise<unknown>>();

  constructor(
    private readonly mail: MailService,
    private readonly rateLimit: RateLimitService,
    private readonly records: RecordsRepository,
    private readonly users: UsersRepository,
  ) {}

  queueMails(senderId: string, instructions: RecordMap['instruction'][]): void {
    const job = this.sendMails(senderId, instructions)
      .catch((error) => this.logger.warn(describeError('instruction_mail_skipped', error)))
      .finally(() => this.pendingJobs.delete(job));
    this.pendingJobs.add(job);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingJobs);
  }

  private async sendMails(
    senderId: string,
    instructions: RecordMap['instruction'][],
  ): Promise<void> {
    for (const { projectId, fromName, toId, subject, body, withdrawnAt } of instructions) {
      if (!toId || toId === senderId || withdrawnAt) continue;
      await this.rateLimit.consumeQuota('RATE_LIMIT_INSTRUCTION_MAILS_PER_USER', senderId);
      const { email, locale } = await this.users.getUser(toId);
      const project = await this.records.getRecord('project', projectId);
      await this.mail.sendWithAppUrl(
        email,
        MAIL_TEMPLATES[locale].instruction({
          sender: fromName,
          project: project.values.name,
          subject,
          body,
        }),
      );
    }
  }
}
