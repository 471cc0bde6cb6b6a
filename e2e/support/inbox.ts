import { expect } from '@playwright/test';
import { INBOX_URL } from './addresses';

interface InboxMail {
  index: number;
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  attachments: string[];
}

const MAIL_TIMEOUT_MS = 60_000;

async function listMails(recipient: string): Promise<InboxMail[]> {
  const mails: InboxMail[] = await (await fetch(`${INBOX_URL}/mails`)).json();
  return mails.filter(({ recipients }) => recipients.includes(recipient));
}

/** Waits up to one minute, and returns the newest mail whose subject matches. */
export async function waitForMail(recipient: string, subject = /./): Promise<InboxMail> {
  const findMail = async () =>
    (await listMails(recipient)).findLast((mail) => subject.test(mail.subject));
  await expect.poll(findMail, { timeout: MAIL_TIMEOUT_MS }).toBeDefined();
  return (await findMail()) as InboxMail;
}

/** Makes the SMTP catcher refuse mail to recipient, as an unavailable mail service would. */
export async function refuseMail(recipient: string): Promise<void> {
  await fetch(`${INBOX_URL}/refused-recipients/${encodeURIComponent(recipient)}`, {
    method: 'PUT',
  });
}
