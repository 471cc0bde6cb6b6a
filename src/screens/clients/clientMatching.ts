import type { Client } from '../../types/api.generated';
import { buildSearchText, createSearchMatcher } from '../../utils/searchText';
import { getDialString, getDigits } from './phoneNumbers';

type ClientContact = Pick<Client, 'name' | 'email' | 'phone'>;

/** The trailing digits that a number keeps with or without its country or trunk prefix. */
const PHONE_SUFFIX_LENGTH = 9;

function getPhoneKey(phone: string | null): string {
  return getDialString(phone ?? '').slice(-PHONE_SUFFIX_LENGTH);
}

function getNameKey(name: string): string {
  return buildSearchText(name).split(/\s+/).filter(Boolean).sort().join(' ');
}

const DUPLICATE_KEYS = [
  { label: 'e-mail address', getKey: ({ email }) => email?.trim().toLowerCase() },
  { label: 'phone number', getKey: ({ phone }) => getPhoneKey(phone) },
  { label: 'name', getKey: ({ name }) => getNameKey(name) },
] satisfies { label: string; getKey(contact: ClientContact): string | undefined }[];

/** Returns a function that finds a client with the same e-mail address, phone number or name. */
export function createDuplicateFinder(clients: readonly Client[]) {
  const indexes = DUPLICATE_KEYS.map(({ label, getKey }) => ({
    label,
    getKey,
    clientsByKey: new Map(clients.map((client) => [getKey(client), client])),
  }));
  return (contact: ClientContact): { client: Client; fieldLabel: string } | undefined => {
    for (const { label, getKey, clientsByKey } of indexes) {
      const key = getKey(contact);
      const client = key ? clientsByKey.get(key) : undefined;
      if (client) return { client, fieldLabel: label };
    }
    return undefined;
  };
}

/** Records are immutable, so a client's text is built once. */
const searchTextsByClient = new WeakMap<Client, string>();

function getSearchText(client: Client): string {
  const phone = client.phone ?? '';
  const searchText =
    searchTextsByClient.get(client) ??
    buildSearchText(client.name.trim(), client.email, getDialString(phone), getDigits(phone));
  searchTextsByClient.set(client, searchText);
  return searchText;
}

export function sortClientsByName(clients: readonly Client[]): Client[] {
  return clients
    .map((client) => ({ client, sortKey: getSearchText(client) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ client }) => client);
}

/** Matches names, e-mail addresses and phone numbers, however the number was written. */
export function searchClients(clients: Client[], query: string): Client[] {
  const matchesWords = createSearchMatcher(query);
  const isNumericQuery = !/\p{L}/u.test(query);
  const queryDigits = isNumericQuery ? getDigits(query) : '';
  const digits = queryDigits.slice(-PHONE_SUFFIX_LENGTH).replace(/^0+/, '');
  return clients.filter((client) => {
    const searchText = getSearchText(client);
    return matchesWords(searchText) || (digits !== '' && searchText.includes(digits));
  });
}
