import { once } from 'node:events';
import { promisify } from 'node:util';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  recipients: string[];
  message: ParsedMail;
}

export interface SmtpCatcher {
  mails: CaughtMail[];
  /** Mail to these addresses is refused, as by an unavailable mail service. */
  refusedRecipients: Set<string>;
  close(): Promise<void>;
}

/** Accepts mail on a loopback port and keeps it in memory. */
export async function startSmtpCatcher(port: number): Promise<SmtpCatcher> {
  const mails: CaughtMail[] = [];
  const refusedRecipients = new Set<string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(refusedRecipients.has(address) ? new Error('Service unavailable') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), message });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  smtpServer.on('error', (error) => console.warn(`SMTP catcher: ${error.message}`));

  return { mails, refusedRecipients, close: promisify(smtpServer.close.bind(smtpServer)) };
}
