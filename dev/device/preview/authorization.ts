import type { AppleCredential } from '../../../src/services/device/DeviceServices';
import { fetchResponse } from './fetchResponse';

/** Asks the dev server's Apple stand-in to sign a credential. */
export async function requestAppleCredential(
  apiUrl: string,
  nonce: string,
): Promise<AppleCredential> {
  const response = await fetchResponse(`${apiUrl}/dev/apple/authorize`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ nonce }),
  });
  return response.json();
}

/**
 * A page cannot receive a lashline:// link, so this follows the flow itself: it takes the consent
 * link of the Google stand-in's page, then the return link of the server's callback page.
 */
export async function openAuthSession(url: string): Promise<string> {
  return readFirstLink(await readFirstLink(url));
}

async function readFirstLink(pageUrl: string): Promise<string> {
  const response = await fetchResponse(pageUrl);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const link = page.querySelector('main a');
  if (!(link instanceof HTMLAnchorElement)) throw new Error(`${pageUrl} has no link in <main>`);
  return link.href;
}
