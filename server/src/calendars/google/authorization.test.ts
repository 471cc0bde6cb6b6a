import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { connectGoogleAccount, grantConsent } from '../../../dev/google/testAccount';
import { getConnections, setUpServerWithGoogle } from '../../../test/googleCalendar';
import type { TestAccount } from '../../../test/testServer';
import { executeStatement, queryRow } from '../../database/query';

const server = await setUpServerWithGoogle();

async function startFlow({ api }: TestAccount): Promise<string> {
  return (await api.post('/calendars/google').expect(201)).body.authorizationUrl;
}

function completeFlow({ api }: TestAccount, result: object) {
  return api.put('/calendars/google').send(result);
}

describe('connecting Google', () => {
  test('consent makes the connection active and reads it once', async () => {
    const artist = await server.signUp();

    await completeFlow(artist, await grantConsent(await startFlow(artist))).expect(200);

    expect((await getConnections(artist)).google).toEqual({
      status: 'connected',
      lastSyncedAt: expect.any(String),
    });
  });

  test('only the scope for owned events is requested', async () => {
    const { searchParams } = new URL(await startFlow(await server.signUp()));

    expect(searchParams.get('scope')).toBe('https://www.googleapis.com/auth/calendar.events.owned');
  });

  test('the refresh token is not stored in clear text', async () => {
    const artist = await server.signUp();
    const google = await connectGoogleAccount(server.url, artist.token);

    const { text } = await queryRow<{ text: string }>(
      server.pool,
      sql`SELECT connection::text AS text FROM calendar_connections AS connection
          WHERE owner_id = ${artist.user.id}`,
    );

    const { tokens } = await google.getState();
    expect(tokens).not.toEqual([]);
    expect(tokens.filter((token) => text.includes(token))).toEqual([]);
  });

  test('a state is accepted once', async () => {
    const artist = await server.signUp();
    const authorizationUrl = await startFlow(artist);
    await completeFlow(artist, await grantConsent(authorizationUrl)).expect(200);

    await completeFlow(artist, await grantConsent(authorizationUrl)).expect(400);
  });

  test('a state expires', async () => {
    const artist = await server.signUp();
    const result = await grantConsent(await startFlow(artist));
    await executeStatement(
      server.pool,
      sql`UPDATE google_authorizations SET expires_at = now() WHERE owner_id = ${artist.user.id}`,
    );

    await completeFlow(artist, result).expect(400);
  });

  test("another user's state is refused", async () => {
    const [artist, otherArtist] = await Promise.all([server.signUp(), server.signUp()]);

    await completeFlow(otherArtist, await grantConsent(await startFlow(artist))).expect(400);
  });

  test("another user's code is refused, even with a valid state", async () => {
    const [artist, otherArtist] = await Promise.all([server.signUp(), server.signUp()]);
    const { code } = await grantConsent(await startFlow(artist));
    const { state } = await grantConsent(await startFlow(otherArtist));

    await completeFlow(otherArtist, { code, state }).expect(400);
  });

  test('consent without the calendar scope connects nothing', async () => {
    const artist = await server.signUp();
    const result = await grantConsent(await startFlow(artist), { scope: 'openid' });

    const response = await completeFlow(artist, result).expect(400);

    expect(response.body.code).toBe('scope_missing');
    expect((await getConnections(artist)).google.status).toBe('disconnected');
  });
});

describe('the callback page', () => {
  test('passes the code and the state to the app', async () => {
    const response = await server.api
      .get('/calendars/google/callback?code=4%2Fabc&state=xyz&scope=s')
      .expect(200);

    expect(response.headers.refresh).toBe(
      '0; url=lashline://google-calendar?code=4%2Fabc&state=xyz',
    );
  });

  test('returns to the app without a code after a refusal', async () => {
    const response = await server.api
      .get('/calendars/google/callback?error=access_denied&state=xyz')
      .expect(200);

    expect(response.text).toContain('href="lashline://google-calendar"');
  });
});
