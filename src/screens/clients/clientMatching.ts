import type { Client } from '../../types/api.generated';
import { buildSearchText, createSearchMatcher } from '../../utils/searchText';

type ClientContact = Pick<Client, 'name' | 'email' | 'phone'>;

/** The trailing digits that a number keeps with or without its country or trunk prefix. */
const PHONE_SUFFIX_LENGTH = 9;
const MIN_PHONE_DIGIT_COUNT = 5;
/** The code points of zero in the Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const EXTENSION_PATTERN = /(?:ext|x|#)\.?\s*\d+\s*$/i;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns the number to dial: its digits and a leading +, without an extension or a "(0)". */
export function getDialString(phone: string): string {
  const text = Array.from(phone, convertToAsciiDigit).join('').replace(EXTENSION_PATTERN, '');
  const isInternational = /^\D*[+＋]/.test(text);
  const digits = (isInternational ? text.replace('(0)', '') : text).replace(/\D/g, '');
  return isInternational ? `+${digits}` : digits;
}

export function isPhoneNumber(phone: string): boolean {
  return getDialString(phone).replace('+', '').length >= MIN_PHONE_DIGIT_COUNT;
}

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
  const searchText =
    searchTextsByClient.get(client) ??
    buildSearchText(client.name.trim(), client.email, getDialString(client.phone ?? ''));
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
  const digits = isNumericQuery ? getPhoneKey(query).replace(/^[+0]+/, '') : '';
  return clients.filter((client) => {
    const searchText = getSearchText(client);
    return matchesWords(searchText) || (digits !== '' && searchText.includes(digits));
  });
}
