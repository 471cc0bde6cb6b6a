import type { ParsedMail } from 'mailparser';
import type { TestServer } from './testServer';
import { runWaitingJobs } from './waitingJobs';

export function createMailReader(server: TestServer) {
  /** Runs every queued mail job, retries included, and returns what the recipient has received. */
  async function deliverMails(recipient: string): Promise<ParsedMail[]> {
    await runWaitingJobs(server, 'send_appointment_email');
    return server.smtpCatcher.mails
      .filter(({ recipients }) => recipients.includes(recipient))
      .map(({ message }) => message);
  }

  /** Returns the first word of each subject, such as Confirmed, in alphabetical order. */
  async function deliverSubjectPrefixes(recipient: string) {
    return (await deliverMails(recipient)).map(({ subject }) => subject?.split(':')[0]).sort();
  }

  return { deliverMails, deliverSubjectPrefixes };
}
