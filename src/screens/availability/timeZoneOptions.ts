import { getCountryForTimezone } from 'countries-and-timezones';
import moment from 'moment-timezone';
import { buildSearchText, createSearchMatcher } from '../../utils/searchText';

export interface TimeZoneOption {
  name: string;
  searchText: string;
}

/** What people type in place of the official name, by ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA',
};

function createOption(name: string): TimeZoneOption {
  const country = getCountryForTimezone(name);
  const aliases = country && COUNTRY_ALIASES[country.id];
  return { name, searchText: buildSearchText(name.replace(/[/_]/g, ' '), country?.name, aliases) };
}

/** Returns the zones that countries use today, which omits aliases such as US/Eastern. */
export function listTimeZoneOptions(currentTimeZone: string): TimeZoneOption[] {
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return [...new Set([currentTimeZone, ...countryZones.sort(), 'UTC'])].map(createOption);
}

/** Matches at the start of a word come first, so "usa" lists New York before Lusaka. */
export function searchTimeZones(options: TimeZoneOption[], query: string): string[] {
  const isMatch = createSearchMatcher(query);
  const wordStart = ` ${buildSearchText(query.trim())}`;
  const startsWord = ({ searchText }: TimeZoneOption) => ` ${searchText}`.includes(wordStart);
  const matches = options.filter(({ searchText }) => isMatch(searchText));
  return [...matches.filter(startsWord), ...matches.filter((option) => !startsWord(option))].map(
    ({ name }) => name,
  );
}

/** Returns "Canada · UTC−05:00". */
export function describeTimeZone(name: string): string {
  const offset = `UTC${moment.tz(name).format('Z').replace('-', '−')}`;
  return [getCountryForTimezone(name)?.name, offset].filter(Boolean).join(' · ');
}
