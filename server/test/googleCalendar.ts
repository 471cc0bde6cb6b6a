import sql from 'sql-template-tag';
import { afterAll, expect, vi } from 'vitest';
import type { GoogleEvent } from '../dev/google/accounts';
import { startGoogleStandIn } from '../dev/google/googleStandIn';
import { connectGoogleAccount } from '../dev/google/testAccount';
import { executeStatement, queryRows } from '../src/database/query';
import type { AvailabilityInput, BusyBlock, CalendarConnections } from '../src/types/api.generated';
import { createBookableStudio } from './bookableStudio';
import { setUpTestServer } from './setUpTestServer';
import type { TestAccount } from './testServer';

const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

export function createGoogleEvent(start: string, end: string, fields?: GoogleEvent): GoogleEvent {
  return { summary: 'Dentist', start: { dateTime: start }, end: { dateTime: end }, ...fields };
}

export async function listBusyBlocks({ api }: TestAccount): Promise<BusyBlock[]> {
  const range = { from: '2000-01-01T00:00:00Z', to: '2100-01-01T00:00:00Z' };
  return (await api.get('/calendars/busy-blocks').query(range).expect(200)).body.items;
}

export async function getConnections({ api }: TestAccount): Promise<CalendarConnections> {
  return (await api.get('/calendars').expect(200)).body;
}

/** Starts a server for one test file, with its Google client pointed at the stand-in. */
export async function setUpServerWithGoogle() {
  const standIn = await startGoogleStandIn();
  afterAll(standIn.close);
  const server = await setUpTestServer({ config: { google: standIn.config } });

  function listJobs({ user }: TestAccount) {
    return queryRows<{ id: number; hasFailed: boolean }>(
      server.pool,
      sql`SELECT id, last_error IS NOT NULL AND locked_at IS NULL AS has_failed
          FROM graphile_worker._private_jobs
          WHERE job_queue_id IS NOT NULL AND payload ->> 'ownerId' = ${user.id}`,
    );
  }

  /** Waits until each of the account's Google writes has succeeded or is waiting for a retry. */
  async function waitForWrites(account: TestAccount): Promise<void> {
    await vi.waitUntil(
      async () => (await listJobs(account)).every(({ hasFailed }) => hasFailed),
      POLL_OPTIONS,
    );
  }

  return {
    ...server,
    listJobs,
    waitForWrites,
    /** Skips the backoff of the account's failed writes, and waits until they succeed. */
    async retryWrites(account: TestAccount): Promise<void> {
      const ids = (await listJobs(account)).map(({ id }) => id);
      await executeStatement(
        server.pool,
        sql`SELECT graphile_worker.reschedule_jobs(${ids}::bigint[], run_at => now())`,
      );
      await expect.poll(() => listJobs(account), POLL_OPTIONS).toEqual([]);
    },
    async createConnectedStudio(availability?: Partial<AvailabilityInput>) {
      const studio = await createBookableStudio(server.url, availability);
      const google = await connectGoogleAccount(server.url, studio.token);
      await waitForWrites(studio);
      return { studio, google, syncGoogle: () => studio.api.post('/calendars/google/sync') };
    },
  };
}
