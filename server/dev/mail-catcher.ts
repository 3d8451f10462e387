import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, when the mail holds one. */
  code?: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  getMails(address: string): CaughtMail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps all mail in memory. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, code: /^\d{6}$/m.exec(text)?.[0] };
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMails: (address) => mails.filter(({ to }) => to === address.toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
