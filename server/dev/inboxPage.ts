import { Eta } from 'eta';
import express, { type Express } from 'express';
import type { SmtpCatcher } from './smtpCatcher';

const INBOX_TEMPLATE = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lashline dev inbox</title>
<body style="font: 16px/1.6 system-ui; max-width: 720px; margin: 32px auto; padding: 0 16px">
<h1>Dev inbox</h1>
<% if (it.mails.length === 0) { %><p>No mail yet.</p><% } %>
<ol reversed>
<% it.mails.toReversed().forEach((mail) => { %>
  <li><a href="/mails/<%= mail.index %>"><%= mail.subject %></a> to <%= mail.recipients %></li>
<% }) %>
</ol>`;

/** Shows the caught mail to developers, and lets e2e tests read it and make delivery fail. */
export function createInboxApp({ mails, refusedRecipients }: SmtpCatcher): Express {
  const listMails = () =>
    mails.map(({ recipients, message: { subject, text, html, attachments } }, index) => ({
      index,
      recipients,
      subject,
      text,
      html,
      attachments: attachments.map(({ content }) => content.toString()),
    }));

  return express()
    .get('/', (_request, response) => {
      response.send(new Eta().renderString(INBOX_TEMPLATE, { mails: listMails() }));
    })
    .get('/mails', (_request, response) => {
      response.json(listMails());
    })
    .get('/mails/:index', (request, response) => {
      const message = mails[Number(request.params.index)]?.message;
      response.send(message?.html || message?.textAsHtml);
    })
    .put('/refused-recipients/:address', (request, response) => {
      refusedRecipients.add(request.params.address);
      response.status(204).end();
    })
    .delete('/refused-recipients/:address', (request, response) => {
      refusedRecipients.delete(request.params.address);
      response.status(204).end();
    });
}
