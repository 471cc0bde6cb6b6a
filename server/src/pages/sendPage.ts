import type { Response } from 'express';
import { renderTemplate } from '../templates';

export interface MessagePage {
  title: string;
  message: string;
  action?: { label: string; url: string };
}

/** Sends templates/pages/<name>.eta. Pages are not stored, since some have a private address. */
export function sendPage(response: Response, name: string, data: object): void {
  response.set('Cache-Control', 'no-store').send(renderTemplate(`pages/${name}`, data));
}

/** Sends a page with a heading, one paragraph and an optional link. */
export function sendMessagePage(response: Response, page: MessagePage): void {
  sendPage(response, 'message', page);
}
