import { renderTemplate } from '../templates';

export interface MailLink {
  label: string;
  url: string;
}

export interface MailContent {
  /** The name above the card: a studio's, or Lashline. */
  senderName: string;
  heading: string;
  introduction: string;
  /** A calendar tile with two lines beside it. */
  event?: { month: string; day: string; date: string; time: string; isCancelled: boolean };
  details?: { label: string; value: string }[];
  action?: MailLink;
  footnote?: string;
}

function renderText({ heading, introduction, event, details, action, footnote }: MailContent) {
  const blocks = [
    heading,
    introduction,
    event && `${event.date}\n${event.time}`,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    footnote,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/** Renders the HTML and text parts of a mail from one content. */
export function renderMail(content: MailContent): { html: string; text: string } {
  return { html: renderTemplate('mail/layout', content), text: renderText(content) };
}
