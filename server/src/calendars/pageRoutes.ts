import { Router } from 'express';
import { sendMessagePage } from '../pages/sendPage';
import { CALLBACK_PATH } from './google/client';

const APP_RETURN_URL = 'lashline://google-calendar';

/**
 * Google redirects here. The page changes nothing: it passes the code to the app, which completes
 * the connection with its session, so a forwarded consent link cannot attach someone's calendar.
 */
export function createCalendarPageRouter(): Router {
  return Router().get(CALLBACK_PATH, ({ query: { code, state } }, response) => {
    const isGranted = typeof code === 'string' && typeof state === 'string';
    const url = isGranted
      ? `${APP_RETURN_URL}?${new URLSearchParams({ code, state })}`
      : APP_RETURN_URL;
    // Some browsers open an app only after a tap, so the page also has a link.
    sendMessagePage(response.set('Refresh', `0; url=${url}`), {
      title: isGranted ? 'Almost there' : "Google Calendar wasn't connected",
      message: isGranted
        ? 'Go back to Lashline to finish connecting your calendar.'
        : 'You can try again from Settings in Lashline.',
      action: { label: 'Open Lashline', url },
    });
  });
}
