import { afterAll, type MockInstance, vi } from 'vitest';
import { createPool } from '../src/database/pool';
import type { Dependencies } from '../src/types/dependencies';

/**
 * Returns the dependencies with a pool that counts its queries. The server's job runners keep
 * their own pool, so they add nothing to a count.
 */
export function setUpQueryCounter(dependencies: Dependencies) {
  const pool = createPool(dependencies.config.databaseUrl, dependencies.logger);
  afterAll(() => pool.end());
  const spies: MockInstance[] = [];
  pool.on('connect', (client) => spies.push(vi.spyOn(client, 'query')));

  return {
    dependencies: { ...dependencies, pool },
    /** A query that repeats with the same values counts once, so that polling has no effect. */
    async countQueries(action: () => Promise<unknown>): Promise<number> {
      spies.forEach((spy) => spy.mockClear());
      await action();
      const calls = spies.flatMap(({ mock }) => mock.calls);
      return new Set(calls.map(([text, values]) => JSON.stringify([text, values]))).size;
    },
  };
}
