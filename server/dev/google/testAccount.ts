import { randomUUID } from 'node:crypto';
import type { AccountState, GoogleEvent } from './accounts';

async function requestJson<Body>(
  method: string,
  url: string,
  { body, token }: { body?: object; token?: string } = {},
): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} answered with status ${response.status}`);
  return (await response.json()) as Body;
}

/** Opens the stand-in's consent page, and returns what its Allow link carries. */
export async function grantConsent(authorizationUrl: string, overrides?: Record<string, string>) {
  const consentUrl = new URL(authorizationUrl);
  Object.entries(overrides ?? {}).forEach(([name, value]) =>
    consentUrl.searchParams.set(name, value),
  );
  const page = await (await fetch(consentUrl)).text();
  const { searchParams } = new URL(page.match(/href="([^"]+)">Allow/)?.[1] ?? '');
  return { code: searchParams.get('code'), state: searchParams.get('state') };
}

/** Connects the session's user to an account of the Google stand-in, through the OAuth flow. */
export async function connectGoogleAccount(apiUrl: string, token: string, name?: string) {
  const account = name ?? randomUUID();
  const connectionUrl = `${apiUrl}/calendars/google`;
  const { authorizationUrl } = await requestJson<{ authorizationUrl: string }>(
    'POST',
    connectionUrl,
    { token },
  );
  const body = await grantConsent(authorizationUrl, { login_hint: account });
  await requestJson('PUT', connectionUrl, { body, token });

  const accountUrl = new URL(`/accounts/${account}`, authorizationUrl).href;
  const getState = () => requestJson<AccountState>('GET', accountUrl);
  return {
    name: account,
    getState,
    setState: (changes: Partial<AccountState>) =>
      requestJson<AccountState>('PATCH', accountUrl, { body: changes }),
    /** The events that the user sees in Google Calendar. */
    async listEvents(): Promise<GoogleEvent[]> {
      return (await getState()).events.filter(({ status }) => status !== 'cancelled');
    },
  };
}
