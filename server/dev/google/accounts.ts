import type { calendar_v3 } from '@googleapis/calendar';

export type GoogleEvent = calendar_v3.Schema$Event;

/** Makes matching Calendar API requests fail with one of Google's documented errors. */
export interface Fault {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  status: number;
  reason: string;
  /** Spares the first page of a list. */
  isAfterFirstPage?: boolean;
}

export interface AccountState {
  timeZone: string;
  /** A deleted event stays, with the status "cancelled". */
  events: GoogleEvent[];
  /** Access and refresh tokens. A revocation empties the list. */
  tokens: string[];
  fault: Fault | null;
}

export type Accounts = ReturnType<typeof createAccounts>;

export function createAccounts() {
  const accountsByName = new Map<string, AccountState>();
  return {
    getOrCreate(name: string): AccountState {
      const account = accountsByName.get(name) ?? {
        timeZone: 'America/New_York',
        events: [],
        tokens: [],
        fault: null,
      };
      accountsByName.set(name, account);
      return account;
    },
    findByToken(token: string): AccountState | undefined {
      return [...accountsByName.values()].find(({ tokens }) => tokens.includes(token));
    },
  };
}
