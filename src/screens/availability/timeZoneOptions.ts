import moment from 'moment-timezone';
import { buildSearchText } from '../../utils/searchText';

export interface TimeZoneOption {
  name: string;
  searchText: string;
}

/** Returns the zones that countries use today, which omits aliases such as US/Eastern. */
export function listTimeZoneOptions(currentTimeZone: string): TimeZoneOption[] {
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return [...new Set([currentTimeZone, ...countryZones.sort(), 'UTC'])].map((name) => ({
    name,
    searchText: buildSearchText(name.replace(/[/_]/g, ' ')),
  }));
}

/** Returns "America · UTC−05:00". */
export function describeTimeZone(name: string): string {
  const offset = moment.tz(name).format('Z').replace('-', '−');
  return `${name.split('/')[0]} · UTC${offset}`;
}
