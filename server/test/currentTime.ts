import { afterEach, beforeEach, vi } from 'vitest';

/** Sets this process's Date before each test of the file. Timers and PostgreSQL are unaffected. */
export function setUpCurrentTime(timestamp: string): void {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(timestamp) });
  });
  afterEach(() => {
    vi.useRealTimers();
  });
}
