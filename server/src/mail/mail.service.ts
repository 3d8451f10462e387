import { Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport, type Transporter } from 'nodemailer';

import { describeError } from '../common/logging.js';
import type { Config } from '../config/config.js';
import type { MailContent } from './mail.templates.js';

/** Shorter than the app's 10 s request timeout. */
const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;
  private readonly appUrl: string;

  constructor(config: ConfigService<Config, true>) {
    this.appUrl = config.get('APP_URL', '');
    this.transporter = createTransport(
      {
        url: config.get<string>('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.get<string>('MAIL_FROM') },
    );
  }

  /** `sendMail` for a mail that asks its reader to open the app. It ends with `APP_URL`, if set. */
  sendWithAppUrl(address: string, { subject, paragraphs }: MailContent): Promise<boolean> {
    return this.sendMail(address, { subject, paragraphs: [...paragraphs, this.appUrl] });
  }

  /** Returns whether the SMTP server accepted the mail. */
  async sendMail(address: string, { subject, paragraphs }: MailContent): Promise<boolean> {
    try {
      const text = paragraphs.filter(Boolean).join('\n\n');
      await this.transporter.sendMail({ to: address, subject, text });
      return true;
    } catch (error) {
      this.logger.error(describeError('mail_failed', error));
      return false;
    }
  }
}
