import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { createBookableStudio } from '../../test/bookableStudio';
import { setUpCurrentTime } from '../../test/currentTime';
import { getConnections, listBusyBlocks } from '../../test/googleCalendar';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { TestAccount } from '../../test/testServer';
import { executeStatement } from '../database/query';
import type { BusyBlock } from '../types/api.generated';
import { checkCalendarConnected } from './connectionQueries';

const server = await setUpTestServer();
setUpCurrentTime('2027-02-22T14:00:00Z');

function createBlock(startTime: string, endTime: string): BusyBlock {
  return { start: `2027-03-01T${startTime}:00.000Z`, end: `2027-03-01T${endTime}:00.000Z` };
}

async function uploadBlocks({ api }: TestAccount, busyBlocks: BusyBlock[], id = randomUUID()) {
  await api.put(`/calendars/devices/${id}`).send({ busyBlocks }).expect(200);
  return id;
}

describe("a device's busy times", () => {
  test('block the slots that they overlap', async () => {
    const studio = await createBookableStudio(server.url);

    await uploadBlocks(studio, [createBlock('14:00', '20:30')]);

    expect(await studio.listPublicStarts('2027-03-01')).toEqual(['2027-03-01T21:00:00.000Z']);
  });

  test('replace those of the same device only', async () => {
    const artist = await server.signUp();
    await uploadBlocks(artist, [createBlock('09:00', '10:00')]);
    const deviceId = await uploadBlocks(artist, [createBlock('12:00', '13:00')]);

    await uploadBlocks(artist, [createBlock('15:00', '16:00')], deviceId);

    expect(await listBusyBlocks(artist)).toEqual([
      createBlock('09:00', '10:00'),
      createBlock('15:00', '16:00'),
    ]);
  });

  test('are listed merged where they overlap', async () => {
    const artist = await server.signUp();

    await uploadBlocks(artist, [createBlock('09:00', '11:00'), createBlock('10:00', '12:00')]);

    expect(await listBusyBlocks(artist)).toEqual([createBlock('09:00', '12:00')]);
  });

  test('are dropped when they have no duration', async () => {
    const artist = await server.signUp();

    await uploadBlocks(artist, [createBlock('09:00', '09:00'), createBlock('12:00', '11:00')]);

    expect(await listBusyBlocks(artist)).toEqual([]);
  });

  test('are removed with the device', async () => {
    const artist = await server.signUp();
    const deviceId = await uploadBlocks(artist, [createBlock('09:00', '10:00')]);

    await artist.api.delete(`/calendars/devices/${deviceId}`).expect(204);

    expect(await listBusyBlocks(artist)).toEqual([]);
  });

  test('are not listed for another owner', async () => {
    await uploadBlocks(await server.signUp(), [createBlock('09:00', '10:00')]);

    expect(await listBusyBlocks(await server.signUp())).toEqual([]);
  });
});

test('a device stops counting as connected after a week without a sync', async () => {
  const artist = await server.signUp();
  const deviceId = await uploadBlocks(artist, []);
  expect(await checkCalendarConnected(server.pool, artist.user.id)).toBe(true);

  await executeStatement(
    server.pool,
    sql`UPDATE calendar_connections SET last_synced_at = now() - interval '8 days'
        WHERE id = ${deviceId}`,
  );

  expect(await checkCalendarConnected(server.pool, artist.user.id)).toBe(false);
});

test('without Google settings, the connection is reported as not set up', async () => {
  const artist = await server.signUp();

  await artist.api.post('/calendars/google').expect(409);

  expect((await getConnections(artist)).google.status).toBe('not-set-up');
});
