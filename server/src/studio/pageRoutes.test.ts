import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { createOpenStudio, getFutureStart } from '../../test/visitors';

const server = await setUpTestServer();

async function getText(path: string, status = 200): Promise<string> {
  return (await server.api.get(path).buffer().expect(status)).text;
}

describe('the studio page', () => {
  test('shows the artist’s text as text', async () => {
    const studio = await createOpenStudio(server);
    const text = '"><marquee>';
    await studio.putStudio({ displayName: text, bio: text, location: text, bookingPolicy: text });

    const html = await getText(`/book/${studio.slug}`);

    expect(html).toContain('<h1>&quot;&gt;&lt;marquee&gt;</h1>');
    expect(html).not.toContain('<marquee');
  });

  test('has a link preview whose image loads', async () => {
    const html = await getText(`/book/${(await createOpenStudio(server)).slug}`);

    const imageUrl = html.match(/property="og:image" content="(.+?)"/)?.[1] ?? '';

    expect(html).toContain('<meta property="og:title" content="Maya">');
    expect((await fetch(imageUrl)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('has no form while the studio is closed', async () => {
    const { slug } = await createOpenStudio(server, { acceptingBookings: false });

    const html = await getText(`/book/${slug}`);

    expect(html).toContain('Not taking bookings right now.');
    expect(html).not.toContain('<form');
  });

  test('of an unknown slug is a page with status 404', async () => {
    expect(await getText('/book/no-such-studio', 404)).toContain('We can&#39;t find that studio');
  });

  test('is at most 60 kB compressed, with its stylesheet and script', async () => {
    const { slug } = await createOpenStudio(server, { slotMinutes: 15 });

    const texts = await Promise.all(
      [`/book/${slug}`, '/assets/pages.css', '/assets/studio.js'].map((path) => getText(path)),
    );

    expect(texts.reduce((sum, text) => sum + gzipSync(text).length, 0)).toBeLessThan(60_000);
  });

  test('offers times late in the booking window', async () => {
    const { slug, serviceId } = await createOpenStudio(server);
    const start = getFutureStart(10, 80);

    const html = await getText(
      `/book/${slug}/services/${serviceId}/times?date=${start.slice(0, 10)}`,
    );

    expect(html).toContain(`value="${start}"`);
  });

  test('answers 404 for the times of an unknown service', async () => {
    await getText(`/book/${(await createOpenStudio(server)).slug}/services/unknown/times`, 404);
  });
});

describe('the private link', () => {
  test('changes nothing when its pages are opened', async () => {
    const studio = await createOpenStudio(server);
    const { token, start } = await studio.bookAsVisitor();

    for (const suffix of ['', '/move', '/times', '/event.ics']) {
      await getText(`/booking/${token}${suffix}`);
    }

    expect(await studio.listAppointments()).toMatchObject([{ status: 'confirmed', start }]);
  });

  test('shows nothing of the client record that the booking reused', async () => {
    const studio = await createOpenStudio(server);

    const { token } = await studio.bookAsVisitor({ email: studio.clientEmail });

    expect(await getText(`/booking/${token}`)).not.toContain('Priya');
  });

  test('offers the appointment as a calendar file', async () => {
    const { token } = await (await createOpenStudio(server)).bookAsVisitor();

    const calendar = await getText(`/booking/${token}/event.ics`);

    expect(calendar).toContain(
      `DTSTART:${getFutureStart(10).slice(0, 10).replaceAll('-', '')}T100000Z`,
    );
  });

  test('with a wrong token is a page with status 404', async () => {
    expect(await getText('/booking/wrong', 404)).toContain('We can&#39;t find that booking');
  });
});
